import { chromium } from '@playwright/test';

import { DARK_COLORS } from '@/constants/colors';

import { findChromium } from './findChromium';

/* The mark is a record chopped into four pads, with one quarter lifted out. */

const { red, orange, cyan, yellow } = DARK_COLORS.audio;
const QUARTERS = [
  { color: orange, rotation: 0, offset: 2.5 },
  { color: red, rotation: 90, offset: 2.5 },
  { color: cyan, rotation: 180, offset: 2.5 },
  { color: yellow, rotation: 270, offset: 9 },
];
/** Inner and outer radius of the label and of each band of grooves. */
const BANDS = [
  [3, 13],
  [18, 26],
  [30.5, 33],
  [37.5, 40],
];

const IMAGES = [
  { name: 'icon', size: 1024, scale: 0.74, background: DARK_COLORS.background },
  { name: 'adaptive-icon', size: 1024, scale: 0.52, background: 'none' },
  { name: 'splash-icon', size: 512, scale: 0.98, background: 'none' },
];

function drawMark(scale: number, background: string): string {
  const bands = BANDS.map(
    ([inner, outer]) =>
      `M${inner} 0H${outer}A${outer} ${outer} 0 0 1 0 ${outer}V${inner}A${inner} ${inner} 0 0 0 ${inner} 0Z`,
  ).join('');
  const quarters = QUARTERS.map(
    ({ color, rotation, offset }) =>
      `<path d="${bands}" fill="${color}" stroke="${color}" stroke-width="2" stroke-linejoin="round" transform="scale(${scale}) rotate(${rotation}) translate(${offset} ${offset})"/>`,
  );
  return `<body style="margin:0"><svg viewBox="-50 -50 100 100" style="display:block;background:${background}">${quarters.join('')}</svg>`;
}

async function writeImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, scale, background } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(drawMark(scale, background));
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: background === 'none' });
  }
  await browser.close();
}

void writeImages();
