// Draws the app icons and the splash image into src/assets. Run it with `npm run icons`.
import { chromium } from "@playwright/test";
import playwrightConfig from "../playwright.config.js";
import { buildSectorPath, getPolarPoint } from "../src/domain/wheelGeometry.js";
import { lightColors as colors, sliceColors } from "../src/theme/tokens.js";

const IMAGE_SIZE = 1024;
const BULB_COUNT = 12;
const POINTER_PATH = "M0 -66L-14 -93A16 16 0 1 1 14 -93Z";
const STAR_PATH = "M0 -13Q2.3 -2.3 13 0Q2.3 2.3 0 13Q-2.3 2.3 -13 0Q-2.3 -2.3 0 -13Z";

function drawBulbs(attributes) {
  return Array.from({ length: BULB_COUNT }, (_, index) => {
    const { x, y } = getPolarPoint(89, (index * 360) / BULB_COUNT);
    return `<circle cx="${x}" cy="${y}" ${attributes}/>`;
  }).join("");
}

function drawSlices(getAttributes) {
  return sliceColors
    .map(({ fill }, index) => {
      const path = buildSectorPath({ radius: 78, centerDegrees: index * 60, spanDegrees: 60 });
      return `<path d="${path}" ${getAttributes(fill)}/>`;
    })
    .join("");
}

const outline = `stroke="${colors.kioskBackground}" stroke-linejoin="round"`;

const background = `
  <radialGradient id="gradient">
    <stop offset="0.35" stop-color="${colors.kioskGradientCenter}"/>
    <stop offset="1" stop-color="${colors.kioskBackground}"/>
  </radialGradient>
  <rect x="-170" y="-170" width="340" height="340" fill="url(#gradient)"/>`;

const wheel = `
  <circle r="100" fill="${colors.wheelRim}" stroke="${colors.wheelOutline}" stroke-width="2.5"/>
  ${drawBulbs(`r="8" fill="${colors.kioskAccent}" opacity="0.45"`)}
  ${drawBulbs(`r="4.8" fill="${colors.bulb}"`)}
  ${drawSlices((fill) => `fill="${fill}" ${outline} stroke-width="1.5"`)}
  <circle r="20" fill="white" ${outline} stroke-width="4"/>
  <path d="${STAR_PATH}" fill="${colors.primary}"/>
  <path d="${POINTER_PATH}" fill="white" ${outline} stroke-width="3"/>
  <circle cy="-101" r="5.5" fill="${colors.primary}"/>`;

const monochromeWheel = `
  <mask id="shape">
    <circle r="100" fill="white"/>
    ${drawBulbs('r="5" fill="black"')}
    ${drawSlices(() => 'fill="white" stroke="black" stroke-width="6"')}
    <circle r="22" fill="black"/>
    <path d="${STAR_PATH}" fill="white"/>
    <path d="${POINTER_PATH}" fill="white" stroke="black" stroke-width="5"/>
  </mask>
  <circle r="125" fill="white" mask="url(#shape)"/>`;

// Android may crop an adaptive icon to the central 61%, so those have a larger view box.
const IMAGES = [
  { name: "icon", viewSize: 268, content: background + wheel },
  { name: "adaptive-icon", viewSize: 390, content: wheel },
  { name: "monochrome-icon", viewSize: 390, content: monochromeWheel },
  { name: "splash-icon", viewSize: 260, content: wheel },
];

const browser = await chromium.launch(playwrightConfig.use.launchOptions);
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const { name, viewSize, content } of IMAGES) {
  const viewBox = `${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}`;
  await page.setContent(
    `<body style="margin: 0"><svg viewBox="${viewBox}">${content}</svg></body>`,
  );
  await page.screenshot({ path: `src/assets/${name}.png`, omitBackground: true });
}
await browser.close();
