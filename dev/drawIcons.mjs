// Writes the launcher, launch screen, notification and browser icons from src/assets/brandMark.json.
// Run `node dev/drawIcons.mjs` in the project root after changing the mark.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Eavesline/Images.xcassets';
const LAUNCHER_SIZES_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const mark = JSON.parse(await readFile('src/assets/brandMark.json', 'utf8'));
const markSize = Number(mark.viewBox.split(' ').at(-1));

const buildSvg =
  cornerRadius => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${mark.viewBox}">
  <linearGradient id="blue" x2="0" y2="1"><stop stop-color="#2563eb"/><stop offset="1" stop-color="#1e40af"/></linearGradient>
  <rect width="${markSize}" height="${markSize}" rx="${cornerRadius}" fill="url(#blue)"/>
  <path d="${mark.path}" fill="none" stroke="#fff" stroke-width="${mark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
</svg>
`;

const buildVectorDrawable = (
  sizeDp,
  scale,
) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp" android:viewportWidth="${markSize}" android:viewportHeight="${markSize}">
    <group android:pivotX="${markSize / 2}" android:pivotY="${markSize / 2}" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:pathData="${mark.path}" android:strokeColor="#ffffff" android:strokeWidth="${mark.strokeWidth}"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
`;

const renderPng = (svg, sizePx) =>
  sharp(Buffer.from(svg), { density: 800 }).resize(sizePx).png();

const roundedSvg = buildSvg(markSize / 4);

const contentsByPath = {
  'web/public/favicon.svg': roundedSvg,
  'web/public/icon-192.png': renderPng(roundedSvg, 192),
  'web/public/icon-512.png': renderPng(roundedSvg, 512),
  // iOS rounds the corners itself, and the App Store refuses an alpha channel.
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`]: renderPng(
    buildSvg(0),
    1024,
  ).removeAlpha(),
  [`${IOS_ASSETS}/LaunchMark.imageset/LaunchMark.png`]: renderPng(
    roundedSvg,
    288,
  ),
  [`${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_mark.png`]: renderPng(
    roundedSvg,
    384,
  ),
  // A launcher shows the middle 72 dp of an adaptive icon's 108.
  [`${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`]:
    buildVectorDrawable(108, 0.6),
  [`${ANDROID_RESOURCES}/drawable/ic_notification.xml`]: buildVectorDrawable(
    24,
    1.2,
  ),
};
for (const [density, sizePx] of Object.entries(LAUNCHER_SIZES_PX)) {
  contentsByPath[`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`] =
    renderPng(roundedSvg, sizePx);
}

for (const [path, contents] of Object.entries(contentsByPath)) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, contents);
}
