import { Platform } from 'react-native';
import Share from 'react-native-share';

/**
 * Hermes has both of these, though React Native's types do not say so.
 * @typedef {{ btoa(bytes: string): string, TextEncoder: new () => { encode(text: string): Uint8Array } }} Encoders
 */
const { btoa, TextEncoder } = /** @type {Encoders} */ (/** @type {unknown} */ (globalThis));

/** @param {string} text */
const toBase64 = (text) =>
  btoa(Array.from(new TextEncoder().encode(text), (byte) => String.fromCharCode(byte)).join(''));

/**
 * Offers a JSON file in the share sheet, from where it can be saved or sent.
 * @param {string} name without an extension
 * @param {string} json
 */
export async function saveJson(name, json) {
  await Share.open({
    url: `data:application/json;base64,${toBase64(json)}`,
    type: 'application/json',
    // On Android the library adds the extension.
    filename: Platform.OS === 'android' ? name : `${name}.json`,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
