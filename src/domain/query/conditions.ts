import { createField } from '@/domain/forms/fields';
import { inferFieldType } from '@/domain/forms/formFields';
import { parseInputValue, toInputValue } from '@/domain/forms/inputValues';
import type { FieldDefinition, FieldType, InputValue } from '@/domain/forms/types';
import type { Language } from '@/domain/settings/types';

import type { QueryCondition, QueryOperator } from './types';

const PRESENCE_OPERATORS = ['isNotEmpty', 'isEmpty'] as const;
const ORDER_OPERATORS = [
  'equals',
  'notEquals',
  'greaterThan',
  'greaterOrEqual',
  'lessThan',
  'lessOrEqual',
  ...PRESENCE_OPERATORS,
] as const;
const TEXT_OPERATORS = [
  'equals',
  'notEquals',
  'contains',
  'startsWith',
  ...PRESENCE_OPERATORS,
] as const;

/** The first operator is the default one. */
export const OPERATORS_BY_FIELD_TYPE: Record<
  FieldType,
  readonly [QueryOperator, ...QueryOperator[]]
> = {
  text: TEXT_OPERATORS,
  barcode: TEXT_OPERATORS,
  choice: TEXT_OPERATORS,
  number: ORDER_OPERATORS,
  date: ORDER_OPERATORS,
  multipleChoice: ['includes', 'excludes', ...PRESENCE_OPERATORS],
  boolean: ['equals', ...PRESENCE_OPERATORS],
  photo: PRESENCE_OPERATORS,
  sketch: PRESENCE_OPERATORS,
};

/** A condition while it is edited. */
export interface ConditionInput {
  field: FieldDefinition;
  op: QueryOperator;
  input: InputValue;
}

export function needsValue(op: QueryOperator): boolean {
  return op !== 'isEmpty' && op !== 'isNotEmpty';
}

export function createConditionInput(field: FieldDefinition): ConditionInput {
  return { field, op: OPERATORS_BY_FIELD_TYPE[field.type][0], input: null };
}

/** A saved condition on a field that the layer no longer lists still applies to stored values. */
export function toConditionInput(
  { field: key, op, value }: QueryCondition,
  fields: FieldDefinition[],
  language: Language,
): ConditionInput {
  const field =
    fields.find(
      (candidate) => candidate.key === key && OPERATORS_BY_FIELD_TYPE[candidate.type].includes(op),
    ) ?? createField({ key, label: key, type: inferFieldType(value) });
  return { field, op, input: toInputValue(value, language) };
}

/** The limits of the field do not apply: a query may look for values outside them. */
export function parseConditionValue(
  { field, input }: ConditionInput,
  language: Language,
): ReturnType<typeof parseInputValue> {
  return parseInputValue({ type: field.type, min: null, max: null }, input, language);
}

/** Leaves out the conditions whose value is missing or invalid. */
export function listCompleteConditions(
  conditionInputs: ConditionInput[],
  language: Language,
): QueryCondition[] {
  return conditionInputs.flatMap((conditionInput): QueryCondition[] => {
    const { field, op } = conditionInput;
    if (!needsValue(op)) {
      return [{ field: field.key, op, value: null }];
    }
    const parsed = parseConditionValue(conditionInput, language);
    const value = parsed.isValid ? parsed.value : null;
    return value === null || Array.isArray(value) ? [] : [{ field: field.key, op, value }];
  });
}
