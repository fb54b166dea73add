import { createHash } from 'node:crypto';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [300, 400];

/** A JPEG with detail at several scales, as a photo has. Each seed gives an unrelated one. */
export async function picture(seed = crypto.randomUUID()) {
  const layers = await Promise.all(
    [4, 9, 20, 45].map((side) => {
      const noise = createHash('shake256', { outputLength: side * side * 3 })
        .update(`${seed} ${side}`)
        .digest();
      return sharp(noise, { raw: { width: side, height: side, channels: 3 } })
        .resize(WIDTH, HEIGHT, { fit: 'fill' })
        .raw()
        .toBuffer();
    }),
  );
  const pixels = layers[0].map(
    (value, at) => 0.45 * value + 0.3 * layers[1][at] + 0.15 * layers[2][at] + 0.1 * layers[3][at],
  );
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .jpeg()
    .toBuffer();
}

/** A copy that is cropped by these shares of its left, top, right and bottom, shrunk and recompressed. */
export async function altered(
  original,
  { crop = [0, 0, 0, 0], mirrored = false, scale = 0.7 } = {},
) {
  const { width, height } = await sharp(original).metadata();
  const [left, top, right, bottom] = crop.map((share, edge) =>
    Math.round(share * (edge % 2 ? height : width)),
  );
  return sharp(original)
    .extract({ left, top, width: width - left - right, height: height - top - bottom })
    .resize(Math.round(width * scale))
    .flop(mirrored)
    .jpeg({ quality: 50 })
    .toBuffer();
}

/** All that a scammer can do at once. */
export const disguised = (original) =>
  altered(original, { crop: [0.05, 0.05, 0.05, 0.05], mirrored: true });
