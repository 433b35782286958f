import type { TFunction } from 'i18next';

import { isEmptyValue } from '@/domain/features/attributes';
import type { AttributeValue } from '@/domain/features/types';
import { isDateText } from '@/domain/forms/dates';
import type { FieldProblem } from '@/domain/forms/evaluateForm';
import type { FieldDefinition } from '@/domain/forms/types';

import { type Formatters, UNKNOWN_VALUE } from './formatters';

const MAX_DECIMAL_COUNT = 9;

export function describeFieldProblem(
  t: TFunction,
  { formatInputNumber }: Formatters,
  { type, min, max }: Pick<FieldDefinition, 'type' | 'min' | 'max'>,
  problem: FieldProblem,
): string {
  if (problem === 'required') return t(`forms.required.${type}`);
  if (problem !== 'outOfRange') return t(`common.number.${problem}`);
  const limits = {
    min: formatInputNumber(min, MAX_DECIMAL_COUNT),
    max: formatInputNumber(max, MAX_DECIMAL_COUNT),
  };
  if (max === null) return t('forms.range.atLeast', limits);
  return min === null ? t('forms.range.atMost', limits) : t('forms.range.between', limits);
}

export function describeFieldValue(
  t: TFunction,
  { formatDate, formatInputNumber }: Formatters,
  { type, unit }: Pick<FieldDefinition, 'type' | 'unit'>,
  value: AttributeValue,
): string {
  if (value === null || isEmptyValue(value)) return UNKNOWN_VALUE;
  if (Array.isArray(value)) return value.join(', ');
  if (typeof value === 'boolean') return value ? t('common.yes') : t('common.no');
  if (typeof value === 'number') {
    return `${formatInputNumber(value, MAX_DECIMAL_COUNT)} ${unit}`.trim();
  }
  return type === 'date' && isDateText(value) ? formatDate(value) : value;
}
