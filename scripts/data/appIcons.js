// Draws mobile/assets/*.png from the truck in the app's icon font.
import fs from 'node:fs';
import { chromium } from 'playwright-core';

import { launchOptions } from '../lib/chromium.js';
import { inProject } from '../lib/project.js';

const FONT = inProject(
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
);
const TRUCK = '&#984968;';
const PRIMARY = '#696A8F';

// `share` is the truck's part of the width. Android crops an adaptive icon to its middle.
const PICTURES = [
  { name: 'icon', size: 1024, share: 0.64, ground: PRIMARY },
  { name: 'adaptive-icon', size: 1024, share: 0.46, ground: 'none' },
  { name: 'splash', size: 512, share: 0.62, ground: 'none' },
  { name: 'notification', size: 96, share: 0.92, ground: 'none' },
  { name: 'favicon', size: 96, share: 0.78, ground: PRIMARY },
];

const pageFor = ({ size, share, ground }) => `
  <style>
    @font-face { font-family: icons; src: url(data:font/ttf;base64,${fs.readFileSync(FONT, 'base64')}); }
    div { position: fixed; inset: 0; display: grid; place-items: center; background: ${ground};
      color: white; font: ${size * share}px/1 icons; }
  </style>
  <div>${TRUCK}</div>`;

const browser = await chromium.launch(launchOptions());
for (const picture of PICTURES) {
  const page = await browser.newPage({ viewport: { width: picture.size, height: picture.size } });
  await page.setContent(pageFor(picture));
  await page.screenshot({
    path: inProject(`mobile/assets/${picture.name}.png`),
    omitBackground: true,
  });
}
await browser.close();
