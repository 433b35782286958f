import type { Language } from '@/domain/settings/types';

/** `common.number.<problem>` is the text of each problem. */
export type ParsedNumber =
  { isValid: true; value: number } | { isValid: false; problem: 'empty' | 'ambiguous' | 'invalid' };

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const ONE_COMMA_GROUP = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const COMMA_GROUPS = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPS = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
/** As in `1 5`, where the space may stand for a decimal mark. */
const MISPLACED_SPACE = /^[^.,]*\d\s+(?!\d{3}(\D|$))\d/;

function toCanonicalText(text: string): string | null {
  if (PLAIN_NUMBER.test(text)) return text.replace(',', '.');
  if (COMMA_GROUPS.test(text)) return text.replaceAll(',', '');
  if (POINT_GROUPS.test(text)) return text.replaceAll('.', '').replace(',', '.');
  return null;
}

/** Reads a number as people type it: either decimal mark, and separators between thousands. */
export function parseTypedNumber(typedText: string, language: Language): ParsedNumber {
  const text = typedText.replace(/\s/g, '').replace(/^[−–]/, '-');
  if (text === '') {
    return { isValid: false, problem: 'empty' };
  }
  if (language === 'en' && ONE_COMMA_GROUP.test(text)) {
    return { isValid: false, problem: 'ambiguous' };
  }
  const value = Number(toCanonicalText(text) ?? NaN);
  // A longer number, such as a serial number of 20 digits, would be stored rounded.
  const isExact = Math.abs(value) <= Number.MAX_SAFE_INTEGER;
  return isExact && !MISPLACED_SPACE.test(typedText)
    ? { isValid: true, value }
    : { isValid: false, problem: 'invalid' };
}
