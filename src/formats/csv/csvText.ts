import type { AttributeValue } from '@/domain/features/types';
import type { NoticeLog } from '@/formats/notices';
import { formatAttributeText } from '@/formats/shared/attributeValues';
import { formatPlainNumber } from '@/formats/shared/precision';

import type { CsvDialect } from './types';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
export const BYTE_ORDER_MARK = '\ufeff';

export const COMMA_DIALECT: CsvDialect = { separator: ',', decimalMark: '.' };
export const SEMICOLON_DIALECT: CsvDialect = { separator: ';', decimalMark: ',' };

// Leading apostrophes match too, so that removing one on import always restores the text.
const FORMULA_PATTERN = /^'*\s*[=+\-@]/;
const NEGATIVE_NUMBER_PATTERN = /^-\d+([.,]\d+)?$/;
const QUOTED_CHARACTER_PATTERN = /[",;\t\r\n]/;

/** Returns the dialect that a spreadsheet opens directly in the locale `languageTag`. */
export function getLocaleCsvDialect(languageTag: string): CsvDialect {
  const hasDecimalComma = (1.5).toLocaleString(languageTag).includes(',');
  return hasDecimalComma ? SEMICOLON_DIALECT : COMMA_DIALECT;
}

/** Removes the apostrophe that `formatCsvRow` puts before a formula. */
export function unescapeFormula(text: string): string {
  return text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

function formatCell(
  value: AttributeValue | undefined,
  dialect: CsvDialect,
  losses?: NoticeLog,
): string {
  if (typeof value === 'number') {
    const numberText = formatPlainNumber(value);
    return dialect.decimalMark === '.' ? numberText : numberText.replace('.', dialect.decimalMark);
  }
  let text = formatAttributeText(value);
  if (FORMULA_PATTERN.test(text) && !NEGATIVE_NUMBER_PATTERN.test(text)) {
    losses?.addNotice('formulaEscaped');
    text = `'${text}`;
  }
  return QUOTED_CHARACTER_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Returns one line with its CRLF. Text that a spreadsheet would run as a formula is escaped. */
export function formatCsvRow(
  values: (AttributeValue | undefined)[],
  dialect: CsvDialect,
  losses?: NoticeLog,
): string {
  return `${values.map((value) => formatCell(value, dialect, losses)).join(dialect.separator)}\r\n`;
}
