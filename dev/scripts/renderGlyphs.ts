/** Renders the app's font as the signed distance fields that MapLibre needs for map labels. */
import { readFileSync, writeFileSync } from 'node:fs';

import type TinySdf from '@mapbox/tiny-sdf';
import { chromium } from '@playwright/test';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import { PbfWriter } from 'pbf';

import { findChromiumPath } from './findChromiumPath';

type Glyph = ReturnType<TinySdf['draw']> & { codePoint: number };

const OUTPUT_DIRECTORY = 'src/assets/glyphs';
const RANGE_SIZE = 256;

/** MapLibre measures a glyph's top from a line this far above the baseline. */
const ASCENT_PX = 26;

/** Latin, Greek, Cyrillic, punctuation and the euro sign. */
const CODE_POINTS = [
  ...range(0x20, 0x7f),
  ...range(0xa0, 0x180),
  ...range(0x391, 0x3a2),
  ...range(0x3a3, 0x3cf),
  ...range(0x400, 0x460),
  ...[...'‐‑–—‘’‚“”„•…\u202f‰′″‹›€'].map((character) => character.charCodeAt(0)),
];

function readDataUrl(moduleName: string, mimeType: string): string {
  return `data:${mimeType};base64,${readFileSync(require.resolve(moduleName), 'base64')}`;
}

async function drawGlyphs(): Promise<Glyph[]> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  const glyphs = await page.evaluate(
    async ({ codePoints, fontUrl, libraryUrl }) => {
      document.fonts.add(await new FontFace('Label', `url(${fontUrl})`).load());
      const library: { default: typeof TinySdf } = await import(libraryUrl);
      const renderer = new library.default({ fontFamily: 'Label' });
      return codePoints.map((codePoint) => ({
        ...renderer.draw(String.fromCodePoint(codePoint)),
        codePoint,
      }));
    },
    {
      codePoints: CODE_POINTS,
      fontUrl: readDataUrl('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf', 'font/ttf'),
      libraryUrl: readDataUrl('@mapbox/tiny-sdf', 'text/javascript'),
    },
  );
  await browser.close();
  return glyphs;
}

/** The field numbers are those of MapLibre's `glyphs.proto`. */
function writeGlyph(glyph: Glyph, writer: PbfWriter): void {
  writer.writeVarintField(1, glyph.codePoint);
  writer.writeBytesField(2, Uint8Array.from(glyph.data));
  writer.writeVarintField(3, glyph.glyphWidth);
  writer.writeVarintField(4, glyph.glyphHeight);
  writer.writeSVarintField(5, glyph.glyphLeft);
  writer.writeSVarintField(6, glyph.glyphTop - ASCENT_PX);
  writer.writeVarintField(7, Math.round(glyph.glyphAdvance));
}

function writeFontStack([rangeName, glyphs]: [string, Glyph[]], writer: PbfWriter): void {
  writer.writeStringField(1, 'Roboto Medium');
  writer.writeStringField(2, rangeName);
  glyphs.forEach((glyph) => writer.writeMessage(3, writeGlyph, glyph));
}

function getRangeName({ codePoint }: Glyph): string {
  const firstCodePoint = codePoint - (codePoint % RANGE_SIZE);
  return `${firstCodePoint}-${firstCodePoint + RANGE_SIZE - 1}`;
}

async function renderGlyphs(): Promise<void> {
  for (const fontStack of Object.entries(groupBy(await drawGlyphs(), getRangeName))) {
    const writer = new PbfWriter();
    writer.writeMessage(1, writeFontStack, fontStack);
    writeFileSync(`${OUTPUT_DIRECTORY}/${fontStack[0]}.pbf`, writer.finish());
  }
}

void renderGlyphs();
