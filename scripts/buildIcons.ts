import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { MARK_PIN_PATH, MARK_STAR_PATH, MARK_STROKE_WIDTH, MARK_VIEW_BOX } from '@/constants/mark';
import { accents, colors, textColors } from '@/styles/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGE_SIZE_PX = 1024;
/** Android masks an adaptive icon to as little as the central 61% of its canvas. */
const ADAPTIVE_MARK_SCALE = 0.5;

const GRADIENT_BACKGROUND = `
  <radialGradient id="gradient" cy="0.45" r="0.65">
    <stop offset="0" stop-color="${colors.feedbackSurface}" />
    <stop offset="1" stop-color="${colors.background}" />
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#gradient)" />`;

/** `scale` is the mark's size as a fraction of the image's size. */
function drawMark(color: string, scale: number): string {
  const sizePx = IMAGE_SIZE_PX * scale;
  const marginPx = (IMAGE_SIZE_PX - sizePx) / 2;
  return `
    <svg x="${marginPx}" y="${marginPx}" width="${sizePx}" height="${sizePx}" viewBox="${MARK_VIEW_BOX}">
      <path d="${MARK_PIN_PATH}" fill="none" stroke="${color}" stroke-width="${MARK_STROKE_WIDTH}" stroke-linejoin="round" />
      <path d="${MARK_STAR_PATH}" fill="${color}" />
    </svg>`;
}

function writeImage(fileName: string, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}">${content}</svg>`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), new Resvg(svg).render().asPng());
}

writeImage('icon.png', GRADIENT_BACKGROUND + drawMark(accents.urgent, 0.72));
writeImage('adaptive-icon.png', drawMark(accents.urgent, ADAPTIVE_MARK_SCALE));
writeImage('monochrome-icon.png', drawMark(textColors.heading, ADAPTIVE_MARK_SCALE));
writeImage('splash.png', drawMark(accents.urgent, 0.8));
