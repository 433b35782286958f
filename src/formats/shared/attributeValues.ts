import type { AttributeColumn, AttributeValue } from '@/domain/features/types';
import type { FileFeature, OutputLayer } from '@/formats/types';

import { formatPlainNumber } from './precision';

type ColumnType = AttributeColumn['type'];

const ISO_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function isIsoDate(text: string): boolean {
  return text.length === 10 && ISO_DATE_PATTERN.test(text);
}

export function getValueType(value: NonNullable<AttributeValue>): ColumnType {
  if (typeof value === 'number') return Number.isInteger(value) ? 'integer' : 'real';
  if (typeof value === 'boolean') return 'boolean';
  return typeof value === 'string' && isIsoDate(value) ? 'date' : 'text';
}

export function isNumericType(type: ColumnType): boolean {
  return type === 'integer' || type === 'real';
}

/** Returns the narrowest type that holds the values of both types. */
export function mergeColumnTypes(first: ColumnType | undefined, second: ColumnType): ColumnType {
  if (first === undefined || first === second) return second;
  return isNumericType(first) && isNumericType(second) ? 'real' : 'text';
}

/** Converts a value for a format that has only text. */
export function formatAttributeText(value: AttributeValue | undefined): string {
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return formatPlainNumber(value);
  if (typeof value === 'boolean') return String(value);
  return Array.isArray(value) ? value.join('; ') : '';
}

export function getLabel({ labelColumnName }: OutputLayer, feature: FileFeature): string {
  return labelColumnName === null ? '' : formatAttributeText(feature.attributes[labelColumnName]);
}
