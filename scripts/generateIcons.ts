/** Renders the launcher and notification icons from the SVG files in src/assets/icon. */
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';

const SOURCE_DIRECTORY = 'src/assets/icon';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ICON = 'ios/Framecall/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const DENSITY_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const CANVAS_SIZE = 1024;
const LOGO_SIZE = 760;
/** Keeps the logo inside the 66 dp safe zone of a 108 dp adaptive icon. */
const ADAPTIVE_LOGO_SIZE = 500;

/** Centers an SVG file, at `size` pixels, on a transparent canvas. */
function renderLayer(name: string, size: number): Promise<Buffer> {
  const margin = (CANVAS_SIZE - size) / 2;
  return sharp(path.join(SOURCE_DIRECTORY, `${name}.svg`))
    .resize(size)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    })
    .png()
    .toBuffer();
}

function roundCorners(image: Buffer, radius: number): Promise<Buffer> {
  const mask = `<svg width="${CANVAS_SIZE}" height="${CANVAS_SIZE}"><rect width="100%" height="100%" rx="${radius}"/></svg>`;
  return sharp(image)
    .composite([{input: Buffer.from(mask), blend: 'dest-in'}])
    .toBuffer();
}

async function writeImage(image: Sharp, outputPath: string): Promise<void> {
  mkdirSync(path.dirname(outputPath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(outputPath);
}

async function writeAndroidResource(
  resource: string,
  image: Buffer,
  sizeDp: number,
): Promise<void> {
  const [type, name] = resource.split('/');
  for (const [density, scale] of Object.entries(DENSITY_SCALES)) {
    const outputPath = path.join(
      ANDROID_RESOURCES,
      `${type}-${density}`,
      `${name}.png`,
    );
    await writeImage(sharp(image).resize(sizeDp * scale), outputPath);
  }
}

async function generateIcons(): Promise<void> {
  const background = await renderLayer('background', CANVAS_SIZE);
  const logo = await renderLayer('logo', LOGO_SIZE);
  const icon = await sharp(background)
    .composite([{input: logo}])
    .toBuffer();
  // The App Store rejects an icon with an alpha channel.
  await writeImage(sharp(icon).removeAlpha(), IOS_ICON);

  const resources: Array<[string, Buffer, number]> = [
    ['mipmap/ic_launcher', await roundCorners(icon, CANVAS_SIZE / 5), 48],
    ['mipmap/ic_launcher_round', await roundCorners(icon, CANVAS_SIZE / 2), 48],
    ['mipmap/ic_launcher_background', background, 108],
    [
      'mipmap/ic_launcher_foreground',
      await renderLayer('logo', ADAPTIVE_LOGO_SIZE),
      108,
    ],
    [
      'mipmap/ic_launcher_monochrome',
      await renderLayer('monochrome', ADAPTIVE_LOGO_SIZE),
      108,
    ],
    [
      'drawable/ic_notification',
      await renderLayer('monochrome', CANVAS_SIZE),
      24,
    ],
  ];
  await Promise.all(
    resources.map(resource => writeAndroidResource(...resource)),
  );
}

void generateIcons();
