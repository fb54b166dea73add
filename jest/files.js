// Files in the fake phone's gallery.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { samplePhoto } from './members';

const folder = mkdtempSync(join(tmpdir(), 'gift-dating-gallery-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Gives what `gallery.willPick` takes. */
export function fileOnPhone(name, contents) {
  const path = join(folder, name);
  writeFileSync(path, contents);
  return { path };
}

export const photoOnPhone = async (name = 'photo.jpg') => fileOnPhone(name, await samplePhoto());
