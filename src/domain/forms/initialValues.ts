import { getAttribute } from '@/domain/features/attributes';
import type { Attributes, AttributeValue } from '@/domain/features/types';

import { toDateText } from './dates';
import { isOfferedValue } from './formFields';
import { CURRENT_DATE_DEFAULT, type FieldDefinition } from './types';

// At most 15 digits, which a number holds exactly.
const LAST_NUMBER_PATTERN = /\d{1,15}(?=\D*$)/;

/** Adds one to the last number in `value`, and keeps its leading zeros. `null` when it has none. */
export function incrementSequence(value: AttributeValue): AttributeValue {
  if (typeof value === 'number') {
    return value + 1;
  }
  if (typeof value !== 'string' || !LAST_NUMBER_PATTERN.test(value)) {
    return null;
  }
  return value.replace(LAST_NUMBER_PATTERN, (digits) =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
}

/** Returns the first value of the sequence, from `value` on, that is not in `usedValues`. */
export function skipUsedValues(value: AttributeValue, usedValues: Set<string>): AttributeValue {
  let unusedValue = value;
  // The count bounds the loop for a number that is too large to increase by one.
  for (let count = 0; count < usedValues.size && usedValues.has(String(unusedValue)); count++) {
    unusedValue = incrementSequence(unusedValue);
  }
  return unusedValue;
}

/** Returns the value with which a new feature starts. `lastValues` are those of its layer. */
export function getInitialValue(
  field: FieldDefinition,
  lastValues: Attributes,
  now: Date,
): AttributeValue {
  const lastValue = getAttribute(lastValues, field.key);
  if (field.isAutoNumbered) {
    const nextValue = isOfferedValue(field, lastValue) ? incrementSequence(lastValue) : null;
    return nextValue ?? field.defaultValue;
  }
  const hasLastValue = Object.hasOwn(lastValues, field.key);
  if (field.remembersLastValue && hasLastValue && isOfferedValue(field, lastValue)) {
    return lastValue;
  }
  const isCurrentDate = field.type === 'date' && field.defaultValue === CURRENT_DATE_DEFAULT;
  return isCurrentDate ? toDateText(now) : field.defaultValue;
}

/** Returns the values that the next feature of the layer starts from. */
export function pickLastValues(
  fields: FieldDefinition[],
  attributes: Attributes,
  previousAttributes: Attributes,
): Attributes {
  const keptFields = fields.filter(({ key, isAutoNumbered, remembersLastValue }) => {
    const value = getAttribute(attributes, key);
    // A line takes its number when its form is first saved. Later features may have passed it.
    return isAutoNumbered
      ? incrementSequence(value) !== null && value !== getAttribute(previousAttributes, key)
      : remembersLastValue && Object.hasOwn(attributes, key);
  });
  return Object.fromEntries(keptFields.map(({ key }) => [key, getAttribute(attributes, key)]));
}
