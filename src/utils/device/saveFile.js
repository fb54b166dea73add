import { Platform } from 'react-native';
import Share from 'react-native-share';
import { readBlob } from '../network/readBlob';

/**
 * Offers a file in the share sheet, from where it can be saved or sent.
 * @param {{ name: string, extension: string, type: string }} file
 * @param {Blob} contents
 */
export async function saveFile({ name, extension, type }, contents) {
  const dataUrl = await readBlob(contents, 'readAsDataURL');
  await Share.open({
    // On Android a download has no type, and the library adds the extension of the one given here.
    url: dataUrl.replace(/^[^,]*/, `data:${type};base64`),
    type,
    filename: Platform.OS === 'android' ? name : `${name}.${extension}`,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
