// What sharp and the HEIC decoder do not tell of a HEIC or AVIF file.
import readExif from 'exif-reader';

/** @typedef {{ type: string, body: Buffer }} Box */
/** @typedef {{ primaries: number, transfer: number }} ColourCodes as ITU-T H.273 numbers them */

const EXIF_TURNS = new Map([
  [3, 180],
  [6, 90],
  [8, 270],
]);
/** A "full box" starts with a version and flags. */
const FULL_BOX_BYTES = 4;

/**
 * Metadata that cannot be read is left out: the picture may still be whole.
 * @param {Buffer} file
 * @param {Buffer} [exif]
 * @returns {{ colour?: ColourCodes, exifTurn: number }} `exifTurn` is the rotation, in degrees, of a
 *   file that has no `irot` box for the decoder to apply
 */
export function readHeif(file, exif) {
  const properties = orNothing(() => mainProperties(file)) ?? [];
  const nclx = properties.find(
    ({ type, body }) => type === 'colr' && body.length >= 8 && body.indexOf('nclx') === 0,
  )?.body;
  const hasTurn = properties.some(({ type }) => type === 'irot');
  const orientation = exif && !hasTurn && orNothing(() => exifOrientation(exif));
  return {
    colour: nclx && { primaries: nclx.readUInt16BE(4), transfer: nclx.readUInt16BE(6) },
    exifTurn: EXIF_TURNS.get(orientation || 1) ?? 0,
  };
}

/**
 * @template Value
 * @param {() => Value} read
 */
function orNothing(read) {
  try {
    return read();
  } catch {
    return undefined;
  }
}

/**
 * Cameras differ in what they put before the TIFF header.
 * @param {Buffer} exif
 */
function exifOrientation(exif) {
  const start = exif.toString('latin1').search(/II\*\0|MM\0\*/);
  return readExif(exif.subarray(start)).Image?.Orientation;
}

/**
 * The properties of the main picture alone. A phone's file also holds a thumbnail and an HDR
 * version, with colours of their own.
 * @param {Buffer} file
 */
function mainProperties(file) {
  const meta = child(file, 'meta').subarray(FULL_BOX_BYTES);
  const [pitm, iprp] = [child(meta, 'pitm'), child(meta, 'iprp')];
  const mainId = pitm.readUIntBE(FULL_BOX_BYTES, pitm[0] ? 4 : 2);
  const [properties, ipma] = [[...boxesIn(child(iprp, 'ipco'))], child(iprp, 'ipma')];
  const [idBytes, indexBytes] = [ipma[0] ? 4 : 2, ipma[3] & 1 ? 2 : 1];

  let at = FULL_BOX_BYTES + 4;
  while (ipma.readUIntBE(at, idBytes) !== mainId) {
    at += idBytes + 1 + ipma.readUInt8(at + idBytes) * indexBytes;
  }
  // Indexes count from one, and their top bit only says whether the property is essential.
  return Array.from({ length: ipma[at + idBytes] }, (_, place) => {
    const index = ipma.readUIntBE(at + idBytes + 1 + place * indexBytes, indexBytes);
    return properties[(index % 2 ** (8 * indexBytes - 1)) - 1];
  }).filter(Boolean);
}

/**
 * @param {Buffer} parent
 * @param {string} type
 */
function child(parent, type) {
  for (const box of boxesIn(parent)) if (box.type === type) return box.body;
  throw new Error(`No ${type} box`);
}

/**
 * @param {Buffer} bytes
 * @returns {Generator<Box>}
 */
function* boxesIn(bytes) {
  for (let at = 0; at < bytes.length;) {
    const short = bytes.readUInt32BE(at);
    const length = short === 1 ? Number(bytes.readBigUInt64BE(at + 8)) : short;
    const end = length < 8 ? bytes.length : at + length;
    yield { type: bytes.toString('latin1', at + 4, at + 8), body: bytes.subarray(at + 8, end) };
    at = end;
  }
}
