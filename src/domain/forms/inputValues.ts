import { isEmptyValue } from '@/domain/features/attributes';
import type { AttributeValue } from '@/domain/features/types';
import type { Language } from '@/domain/settings/types';
import { type ParsedNumber, parseTypedNumber } from '@/domain/text/parseTypedNumber';

import type { FieldDefinition, InputValue } from './types';

type InputProblem = Extract<ParsedNumber, { isValid: false }>['problem'] | 'outOfRange';

type ParsedInput =
  { isValid: true; value: AttributeValue } | { isValid: false; problem: InputProblem };

export function toInputValue(value: AttributeValue, language: Language): InputValue {
  if (typeof value === 'number') {
    return language === 'fr' ? String(value).replace('.', ',') : String(value);
  }
  return isEmptyValue(value) ? null : value;
}

function parseNumberInput(
  { min, max }: Pick<FieldDefinition, 'min' | 'max'>,
  text: string,
  language: Language,
): ParsedInput {
  const parsed = parseTypedNumber(text, language);
  const isOutOfRange =
    parsed.isValid && (parsed.value < (min ?? -Infinity) || parsed.value > (max ?? Infinity));
  return isOutOfRange ? { isValid: false, problem: 'outOfRange' } : parsed;
}

/** An empty input is valid, and gives `null`. */
export function parseInputValue(
  field: Pick<FieldDefinition, 'type' | 'min' | 'max'>,
  input: InputValue,
  language: Language,
): ParsedInput {
  const value = typeof input === 'string' ? input.trim() : input;
  if (isEmptyValue(value)) {
    return { isValid: true, value: null };
  }
  return field.type === 'number'
    ? parseNumberInput(field, String(value), language)
    : { isValid: true, value };
}
