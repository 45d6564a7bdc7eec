import sharp from 'sharp';

const ASSETS = 'apps/mobile/assets';
const CLEAR = '#00000000';

// `fill` is the mark's share of the width. Android crops an adaptive icon to its middle two thirds.
const pictures = [
  { file: 'icon.png', size: 1024, fill: 0.72, ground: '#f5f5f7' },
  { file: 'adaptive-icon.png', size: 1024, fill: 0.52 },
  { file: 'splash.png', size: 512, fill: 0.9 },
  { file: 'favicon.png', size: 64, fill: 1 },
];

for (const { file, size, fill, ground } of pictures) {
  const margin = Math.round((size * (1 - fill)) / 2);
  await sharp(`${ASSETS}/mark.svg`, { density: 800 })
    .resize(size - 2 * margin)
    .flatten(ground ? { background: ground } : false)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: ground ?? CLEAR })
    .toFile(`${ASSETS}/${file}`);
}
