// Redraws the phones' icons and launch mark from assets/icon.svg.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import sharp from 'sharp';

const project = join(import.meta.dirname, '..');
const ios = join(project, 'ios/GiftDating/Images.xcassets');
const android = join(project, 'android/app/src/main/res');

const SIDE = 1024;
const LAUNCH_MARK_POINTS = 120;
const LAUNCHER_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const source = await readFile(join(project, 'assets/icon.svg'));
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
/** @type {{ fill: string, path: { d: string }[] }} */
const mark = parser.parse(source).svg.g;

/**
 * @param {number} pixels
 * @param {string} file
 */
function drawRound(pixels, file) {
  const circle = `<svg width="${pixels}" height="${pixels}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return sharp(source)
    .resize(pixels)
    .composite([{ input: Buffer.from(circle), blend: 'dest-in' }])
    .toFile(file);
}

/**
 * The mark alone, as an Android vector drawable.
 * @param {{ dp: number, scale: number, color: string }} options
 */
const vector = ({ dp, scale, color }) => `<!-- Drawn by scripts/draw-icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${SIDE}" android:viewportHeight="${SIDE}">
    <group android:pivotX="${SIDE / 2}" android:pivotY="${SIDE / 2}" android:scaleX="${scale}" android:scaleY="${scale}">
${mark.path.map(({ d }) => `        <path android:fillColor="${color}" android:pathData="${d}" />`).join('\n')}
    </group>
</vector>
`;

await Promise.all([
  // The App Store refuses an icon with an alpha channel.
  sharp(source).removeAlpha().toFile(join(ios, 'AppIcon.appiconset/icon.png')),
  ...[2, 3].map((scale) =>
    drawRound(LAUNCH_MARK_POINTS * scale, join(ios, `LaunchMark.imageset/mark@${scale}x.png`)),
  ),
  ...Object.entries(LAUNCHER_PIXELS).map(([density, pixels]) =>
    drawRound(pixels, join(android, `mipmap-${density}/ic_launcher.png`)),
  ),
  // A launcher shows the middle two thirds of an adaptive icon.
  writeFile(
    join(android, 'drawable/ic_launcher_foreground.xml'),
    vector({ dp: 108, scale: 0.67, color: mark.fill }),
  ),
  writeFile(
    join(android, 'drawable/ic_notification.xml'),
    vector({ dp: 24, scale: 1.7, color: '#FFFFFF' }),
  ),
]);
