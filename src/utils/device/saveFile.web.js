/** The browser reads the file a moment after the click. */
const KEEP_MS = 60_000;

/** @type {(file: { name: string, extension: string, type: string }, contents: Blob) => Promise<void>} */
export async function saveFile({ name, extension, type }, contents) {
  const href = URL.createObjectURL(new Blob([contents], { type }));
  Object.assign(document.createElement('a'), { href, download: `${name}.${extension}` }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
