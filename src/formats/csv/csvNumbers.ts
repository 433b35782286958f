const PLAIN_NUMBER_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
const GROUPED_NUMBER_PATTERN =
  /^([-+]?[1-9]\d{0,2}([\s'’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** `1,234` and `1.234`: the mark separates either the thousands or the decimals. */
const AMBIGUOUS_NUMBER_PATTERN = /^[-+]?[1-9]\d{0,2}([.,])\d{3}$/;

/** Returns `null` when the text is not a finite number. */
export type NumberParser = (text: string) => number | null;

function parseNumber(rawText: string, groupingMark: string | null): number | null {
  const text = rawText.trim().replace('−', '-');
  const isGrouped =
    groupingMark !== null && text.includes(groupingMark) && AMBIGUOUS_NUMBER_PATTERN.test(text);
  const plainText = text.replace(',', '.');
  if (!isGrouped && PLAIN_NUMBER_PATTERN.test(plainText)) {
    const value = Number(plainText);
    return Number.isFinite(value) ? value : null;
  }
  const match = GROUPED_NUMBER_PATTERN.exec(text);
  return match ? Number(`${match[1]?.replace(/[^-\d]/g, '')}.${match[3] ?? 0}`) : null;
}

/** Decides how to read `1,234` and `1.234` from the unambiguous numbers of the same file. */
function detectGroupingMark(cells: string[]): string | null {
  const numbers = cells.filter(
    (cell) => !AMBIGUOUS_NUMBER_PATTERN.test(cell) && parseNumber(cell, null) !== null,
  );
  const hasMatch = (pattern: RegExp): boolean => numbers.some((text) => pattern.test(text));
  const hasDecimalPoint = hasMatch(/^[^.]*\.\d+$/);
  const hasDecimalComma = hasMatch(/^[^,]*,\d+$/);
  if (!hasDecimalComma && (hasDecimalPoint || hasMatch(/,.*,/))) return ',';
  // A height such as 35.120 is common even among decimal commas, so this needs direct evidence.
  if (!hasDecimalPoint && hasMatch(/\..*,/)) return '.';
  return null;
}

/** Accepts either decimal mark, thousands separators, an exponent and the Unicode minus sign. */
export function createNumberParser(sampleCells: string[]): NumberParser {
  const groupingMark = detectGroupingMark(sampleCells.map((cell) => cell.trim()));
  return (text) => parseNumber(text, groupingMark);
}
