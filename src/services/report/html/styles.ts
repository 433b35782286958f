import type { PageFormat, PrintFontName } from '@/platform/printer';
import type { Report } from '@/services/report/types';
import { colors, lightPalette } from '@/theme/colors';

import { type Markup, markup } from './markup';

export const A4_PAGE: PageFormat = { widthPt: 595, heightPt: 842, marginPt: 42 };

export const REPORT_FONTS = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  title: 'RobotoSlab_700Bold',
} as const satisfies Record<string, PrintFontName>;

const FOOTER_MAX_LENGTH = 80;

/** HTML escapes do not apply in a style sheet, so each character becomes a CSS escape. */
function escapeCssString(text: string): string {
  return Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `)
    .slice(0, FOOTER_MAX_LENGTH)
    .join('');
}

export function renderStyles({ fonts, project, t }: Report): Markup {
  const fontFaces = fonts.map(
    ({ name, base64 }) =>
      markup`@font-face { font-family: ${name}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`,
  );
  const intentRules = Object.entries(lightPalette.intents).map(
    ([intent, { background, foreground }]) =>
      markup`.${intent} { background: ${background}; color: ${foreground}; }`,
  );
  const regularFont = `${REPORT_FONTS.regular}, sans-serif`;
  const mediumFont = `${REPORT_FONTS.medium}, sans-serif`;
  const titleFont = `${REPORT_FONTS.title}, serif`;
  const footerText = escapeCssString(`${t('report.title')} · ${project.name}`);
  const footerStyle = `font: 7.5pt ${regularFont}; color: ${colors.textMuted};`;

  return markup`<style>
${fontFaces}
@page {
  margin: ${A4_PAGE.marginPt}pt;
  @bottom-left { content: "${footerText}"; ${footerStyle} }
  @bottom-right { content: counter(page) " / " counter(pages); ${footerStyle} }
}
@media screen { html { max-width: 511pt; margin: 24pt auto; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body, h1, h2, h3, p, dl, dd, figure { margin: 0; }
body { font: 9pt/1.4 ${regularFont}; color: ${colors.text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
b, td.name { font-family: ${mediumFont}; font-weight: normal; }
h1 { font: 25pt/1.2 ${titleFont}; }
h2 { margin: 20pt 0 7pt; padding-bottom: 4pt; border-bottom: 1.2pt solid ${colors.brand}; font: 13pt/1.3 ${titleFont}; }
h3 { margin: 10pt 0 4pt; font: 9pt ${mediumFont}; color: ${colors.action}; }
h2, h3, .lead { break-after: avoid; }
.page { break-before: page; }
.page > h2:first-child { margin-top: 0; }
.unbreakable, tr, .photos { break-inside: avoid; }
.muted, .lead, dt { color: ${colors.textMuted}; }
.lead { margin-bottom: 6pt; }
.note { margin-top: 4pt; font-size: 8pt; color: ${colors.textMuted}; }

header { padding: 24pt; border-radius: 9pt; background: ${colors.brand}; color: ${colors.textOnBrand}; }
header p { margin-bottom: 6pt; font: 9pt ${mediumFont}; letter-spacing: 1.4pt; text-transform: uppercase; color: ${colors.highlight}; }
header dl { display: flex; justify-content: space-between; gap: 16pt; margin-top: 18pt; padding-top: 12pt; border-top: 1.5pt solid ${colors.accent}; }
header dl div { min-width: 70pt; }
header dt { font-size: 8pt; color: ${colors.textMutedOnBrand}; }
header dd { font: 10.5pt/1.4 ${mediumFont}; }
.figures { display: flex; gap: 8pt; margin-top: 10pt; }
.figures div { flex: 1; padding: 9pt 12pt; border-radius: 7pt; background: ${colors.surfaceMuted}; }
.figures dt { font-size: 8pt; }
.figures dd { font: 16pt/1.3 ${titleFont}; }
.details div { display: flex; padding: 3.5pt 0; border-bottom: 0.5pt solid ${colors.border}; }
.details dt { flex: 0 0 150pt; }

table { width: 100%; margin-bottom: 4pt; border-collapse: collapse; font-size: 7.8pt; }
th, td { padding: 3.2pt 4pt; text-align: left; vertical-align: baseline; }
th { background: ${colors.surfaceMuted}; font: 7.5pt/1.25 ${mediumFont}; vertical-align: bottom; }
td { border-bottom: 0.5pt solid ${colors.border}; white-space: pre-line; }
.name, .text { min-width: 44pt; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.number + :not(.number) { padding-left: 9pt; }
.number, .compact { overflow-wrap: normal; }
td.number, td.compact { white-space: nowrap; }
.badge { padding: 1pt 5pt; border-radius: 8pt; font: 7.2pt ${mediumFont}; white-space: nowrap; }
${intentRules}

.plan { display: block; width: 100%; font-size: 6.5px; }
.plan path, .symbol path { stroke-linecap: round; stroke-linejoin: round; fill-rule: evenodd; }
.base { fill: none; stroke: ${colors.borderStrong}; stroke-width: 0.6; }
.plan .label { font: 7px ${mediumFont}; fill: ${colors.text}; }
.plan .halo { stroke: ${colors.surfaceRaised}; stroke-width: 2; stroke-linejoin: round; paint-order: stroke; }
.legend { display: flex; flex-wrap: wrap; gap: 4pt 16pt; }
.symbol { width: 20pt; height: 10pt; margin-right: 4pt; vertical-align: -2pt; }

.photos { display: flex; gap: 2%; margin-top: 9pt; font-size: 7.5pt; }
.photos figure { width: 23.5%; }
.photos img { display: block; width: 100%; height: 104pt; margin-bottom: 3pt; border-radius: 4pt; object-fit: contain; background: ${colors.surfaceMuted}; }
</style>`;
}
