const PLAIN_NUMBER_PATTERN = /^[-+]?(?:\d+\.?\d*|\.\d+)(?:[eE][-+]?\d+)?$/;
const GROUPED_NUMBER_PATTERN =
  /^([-+]?[1-9]\d{0,2}([\s'’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** `1,234` and `1.234`: the mark separates either the thousands or the decimals. */
const AMBIGUOUS_NUMBER_PATTERN = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns `null` when the text is not a finite number, or could be either of two numbers. */
export type NumberParser = (text: string) => number | null;

type MarkRole = 'decimal' | 'grouping' | 'unknown';

interface MarkRoles {
  comma: MarkRole;
  point: MarkRole;
}

export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_NUMBER_PATTERN.test(text);
}

function parseNumber(rawText: string, roles: MarkRoles): number | null {
  const text = rawText.trim().replace('−', '-');
  const plainText = text.replace(',', '.');
  const role = plainText === text ? roles.point : roles.comma;
  if (role !== 'decimal' && isAmbiguousNumber(text)) {
    return role === 'grouping' ? Number(plainText.replace('.', '')) : null;
  }
  if (PLAIN_NUMBER_PATTERN.test(plainText)) {
    const value = Number(plainText);
    return Number.isFinite(value) ? value : null;
  }
  const [, integerText, mark, decimals] = GROUPED_NUMBER_PATTERN.exec(text) ?? [];
  // With the file's decimal mark, `101,102,103` is a list and `192.168.100.200` an address.
  const isList = role === 'decimal' && !decimals && (mark === ',' || mark === '.');
  if (!integerText || isList) return null;
  return Number(`${integerText.replace(/[^-\d]/g, '')}.${decimals ?? 0}`);
}

/** Decides how to read `1,234` and `1.234` from the unambiguous numbers of the same file. */
function detectMarkRoles(cells: string[], separator: string): MarkRoles {
  const numbers = cells.filter(
    (cell) => parseNumber(cell, { comma: 'unknown', point: 'unknown' }) !== null,
  );
  const hasMatch = (pattern: RegExp): boolean => numbers.some((text) => pattern.test(text));
  const hasDecimalPoint = hasMatch(/^[^.]*\.\d+$/);
  const hasDecimalComma = hasMatch(/^[^,]*,\d+$/);

  function detectCommaRole(): MarkRole {
    if (hasMatch(/,.*\./)) return hasDecimalComma ? 'unknown' : 'grouping';
    // Only the locales with a decimal comma separate cells with a semicolon.
    if (hasDecimalComma || separator === ';') return 'decimal';
    return hasMatch(/,.*,/) || (hasDecimalPoint && separator === ',') ? 'grouping' : 'unknown';
  }
  // A height such as 35.120 is common even among decimal commas, so this needs direct evidence.
  const hasGroupingPoint = !hasDecimalPoint && hasMatch(/\..*,/);
  return { comma: detectCommaRole(), point: hasGroupingPoint ? 'grouping' : 'decimal' };
}

/** Accepts either decimal mark, thousands separators, an exponent and the Unicode minus sign. */
export function createNumberParser(sampleCells: string[], separator: string): NumberParser {
  const trimmedCells = sampleCells.map((cell) => cell.trim());
  const roles = detectMarkRoles(trimmedCells, separator);
  return (text) => parseNumber(text, roles);
}
