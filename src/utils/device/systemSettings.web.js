/** No page may open the browser's site settings, so screens say where to find them instead. */
export const canOpenSystemSettings = /** @type {boolean} */ (false);

export async function openSystemSettings() {}
