import { string } from 'yup';

/**
 * A check for a setting that is needed as soon as any of these is set.
 * @param {string[]} names
 * @returns {import('yup').TestFunction<unknown>}
 */
export function requiredWith(names) {
  return (value, { parent, path, createError }) => {
    const given = names.find((name) => parent[name] !== undefined);
    const isMissing = given && value === undefined;
    return !isMissing || createError({ message: `${path} is required with ${given}` });
  };
}

/**
 * The path of a file, which is read now so that a wrong one stops the start.
 * @param {string} what the file must hold
 * @param {(path: string) => unknown} read throws if it does not
 */
export function fileSetting(what, read) {
  return string().test(
    'file',
    `\${path} must be the path of a readable file with ${what}`,
    (path) => {
      try {
        return path === undefined || Boolean(read(path));
      } catch {
        return false;
      }
    },
  );
}

/**
 * @param {string[]} protocols
 */
export function urlSetting(protocols) {
  return string().test(
    'url',
    `\${path} must be a URL that starts with ${protocols.join(' or ')}`,
    (url) => url === undefined || (URL.canParse(url) && protocols.includes(new URL(url).protocol)),
  );
}

/** @param {string} host */
export const isLoopback = (host) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);
