/** The browser reads the file a moment after the click. */
const KEEP_MS = 60_000;

/** @type {(name: string, json: string) => Promise<void>} */
export async function saveJson(name, json) {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: `${name}.json` }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
