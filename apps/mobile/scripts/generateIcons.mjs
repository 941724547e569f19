// Renders the app's icons and splash image from the mark that the screens draw.
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { chromium } from "@playwright/test";

import { LAUNCH_OPTIONS } from "./chromium.mjs";

const BRAND_COLOR = "#2450DB";
const mark = JSON.parse(readFileSync(new URL("../src/ui/mark.json", import.meta.url), "utf8"));

function scaleAroundCenter(shapes, scale) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${shapes}</g>`;
}

function drawBubble(scale) {
  return scaleAroundCenter(`<path d="${mark.bubblePath}" fill="#fff" fill-rule="evenodd"/>`, scale);
}

function drawRings(scale, color) {
  const circles = mark.rings.map(
    ({ radius, opacity }) => `<circle cx="50" cy="50" r="${radius}" opacity="${opacity}"/>`,
  );
  return scaleAroundCenter(
    `<g fill="none" stroke="${color}" stroke-width="1.2">${circles.join("")}</g>`,
    scale,
  );
}

function drawTile(size, radius) {
  const offset = (100 - size) / 2;
  return `<rect x="${offset}" y="${offset}" width="${size}" height="${size}" rx="${radius}" fill="${BRAND_COLOR}"/>`;
}

// A launcher shows the central two thirds of an adaptive icon.
const adaptiveShapes = drawRings(0.74, "#fff") + drawBubble(0.35);

const IMAGES = [
  {
    name: "icon",
    size: 1024,
    shapes: drawTile(100, 0) + drawRings(1.1, "#fff") + drawBubble(0.52),
  },
  { name: "adaptive-icon", size: 1024, shapes: adaptiveShapes },
  { name: "monochrome-icon", size: 432, shapes: adaptiveShapes },
  { name: "notification-icon", size: 96, shapes: drawBubble(1.1) },
  {
    name: "splash-icon",
    size: 1024,
    shapes: drawRings(0.94, "#5B7FF0") + drawTile(34, 10) + drawBubble(0.22),
  },
];

const browser = await chromium.launch(LAUNCH_OPTIONS);
for (const { name, size, shapes } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg display="block" viewBox="0 0 100 100">${shapes}</svg>`,
  );
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
