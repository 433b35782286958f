import { createField, hasOptions } from './fields';
import type { FieldDefinition } from './types';

/** Returns the input for one value that `field` is compared with, in a condition or a query. */
export function createComparisonField(
  { key, type, options, unit }: FieldDefinition,
  label: string,
): FieldDefinition {
  const optionType = options.length > 0 ? 'choice' : 'text';
  return createField({ key, label, options, unit, type: hasOptions({ type }) ? optionType : type });
}
