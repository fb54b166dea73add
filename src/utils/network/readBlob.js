/**
 * React Native's Blob can be read only through a FileReader.
 * @param {Blob} blob
 * @param {'readAsText' | 'readAsDataURL'} method
 * @returns {Promise<string>}
 */
export const readBlob = (blob, method) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader[method](blob);
  });
