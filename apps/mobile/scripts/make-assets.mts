/** Draws the app's icons from its mark, and cuts Ionicons down to the glyphs that the app uses. */
import { chromium } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { launchOptions } from '../test/support/chromium';

const ICONS = `
  add alert-circle-outline archive-outline calendar calendar-outline checkmark checkmark-circle
  chevron-back chevron-forward color-palette-outline create-outline ellipse ellipse-outline
  eye-off-outline home home-outline information-circle-outline leaf-outline lock-closed-outline medkit
  medkit-outline notifications-off-outline notifications-outline play pulse-outline refresh-outline
  search-outline settings settings-outline share-outline sparkles-outline stats-chart
  stats-chart-outline timer-outline trash-outline triangle`
  .trim()
  .split(/\s+/);

const asset = (name: string) => new URL(`../assets/${name}`, import.meta.url);
const require = createRequire(import.meta.url);

const allGlyphs = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');
const glyphs = Object.fromEntries(ICONS.map((name) => [name, allGlyphs[name] as number]));
const font = await readFile(
  require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
);
await writeFile(asset('icons.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
await writeFile(
  asset('icons.ttf'),
  await subsetFont(font, String.fromCodePoint(...Object.values(glyphs))),
);

const mark = (scale: number) => `
  <g transform="scale(${scale})" fill="none" stroke="#fff" stroke-width="9" stroke-linecap="round">
    <circle r="29" opacity=".3"/>
    <path d="M0-29A29 29 0 1 1-29 0"/>
    <mask id="score"><circle r="15" fill="#fff" stroke="none"/><path d="M-6 6 6-6" stroke="#000" stroke-width="3"/></mask>
    <circle r="14" fill="#fff" stroke="none" mask="url(#score)"/>
  </g>`;
const ground = (radius: number) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="#3D6B5C"/>`;

const PICTURES = [
  { name: 'icon.png', size: 1024, drawing: ground(0) + mark(1) },
  { name: 'adaptive-icon.png', size: 1024, drawing: mark(0.7) },
  { name: 'mark.png', size: 448, drawing: ground(24) + mark(1) },
  { name: 'notification-icon.png', size: 96, drawing: mark(1.35) },
];

const browser = await chromium.launch(launchOptions());
for (const { name, size, drawing } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="-50 -50 100 100">${drawing}</svg>`,
  );
  await writeFile(asset(name), await page.screenshot({ omitBackground: name !== 'icon.png' }));
}
await browser.close();
