import isEqual from 'lodash/isEqual';

import { getAttribute, isEmptyValue } from '@/domain/features/attributes';
import type { Attributes } from '@/domain/features/types';
import type { Media } from '@/domain/media/types';
import type { Language } from '@/domain/settings/types';
import { parseTypedNumber } from '@/domain/text/parseTypedNumber';
import { normalizeSearchText } from '@/domain/text/searchText';

import { isMediaField } from './fields';
import { listFieldMedia } from './formFields';
import { parseInputValue, toInputValue } from './inputValues';
import type { FieldDefinition, InputValue } from './types';

export interface FormContent {
  fields: FieldDefinition[];
  /** One for each field, in the same order. Attribute names are not safe as form paths. */
  inputs: InputValue[];
  media: Pick<Media, 'fieldKey' | 'kind'>[];
}

export interface FormRules {
  storedAttributes: Attributes;
  language: Language;
  /** False for a line that is still being recorded. */
  checksRequired: boolean;
}

type ParsedField = ReturnType<typeof parseInputValue> | { isValid: false; problem: 'required' };

export type FieldProblem = Extract<ParsedField, { isValid: false }>['problem'];

interface FormEvaluation {
  attributes: Attributes;
  problems: { fieldIndex: number; field: FieldDefinition; problem: FieldProblem }[];
}

/** Makes `1,50` equal to `1.5` in a number field, and ignores case and accents in any other. */
function normalizeInput({ type }: FieldDefinition, input: InputValue): InputValue | number {
  if (typeof input !== 'string') {
    return input;
  }
  // French accepts both decimal marks without ambiguity.
  const parsed = parseTypedNumber(input, 'fr');
  return type === 'number' && parsed.isValid ? parsed.value : normalizeSearchText(input.trim());
}

/** A condition on a hidden field is not met. */
function isConditionMet(
  field: FieldDefinition,
  content: FormContent,
  visitedFields: FieldDefinition[],
): boolean {
  const condition = field.visibleWhen;
  const sourceIndex = content.fields.findIndex(({ key }) => key === condition?.fieldKey);
  const sourceField = content.fields[sourceIndex];
  if (!condition || !sourceField || visitedFields.includes(field)) {
    return true;
  }
  const sourceValues = [content.inputs[sourceIndex] ?? null]
    .flat()
    .map((input) => normalizeInput(sourceField, input));
  return (
    sourceValues.includes(normalizeInput(sourceField, condition.value)) &&
    isFieldVisible(sourceField, content, [...visitedFields, field])
  );
}

/** A field that has a stored value or media is visible, whatever its condition. */
export function isFieldVisible(
  field: FieldDefinition,
  content: FormContent,
  visitedFields: FieldDefinition[] = [],
): boolean {
  return (
    field.hasStoredValue === true ||
    listFieldMedia(field, content.media).length > 0 ||
    isConditionMet(field, content, visitedFields)
  );
}

/** A field that is visible only for its stored value can be emptied. */
export function isFieldRequired(field: FieldDefinition, content: FormContent): boolean {
  return field.required && isConditionMet(field, content, []);
}

function parseField(
  field: FieldDefinition,
  input: InputValue,
  content: FormContent,
  { storedAttributes, language, checksRequired }: FormRules,
): ParsedField {
  const storedValue = getAttribute(storedAttributes, field.key);
  // An untouched value is kept exactly, even when the template has since narrowed its limits.
  const parsed = isEqual(input, toInputValue(storedValue, language))
    ? ({ isValid: true, value: storedValue } as const)
    : parseInputValue(field, input, language);
  const isEmpty = isMediaField(field)
    ? listFieldMedia(field, content.media).length === 0
    : parsed.isValid && isEmptyValue(parsed.value);
  return isEmpty && checksRequired && isFieldRequired(field, content)
    ? { isValid: false, problem: 'required' }
    : parsed;
}

/** Converts the visible inputs to attributes. Stored attributes without a visible input are kept. */
export function evaluateForm(content: FormContent, rules: FormRules): FormEvaluation {
  const entries = Object.entries(rules.storedAttributes);
  const problems: FormEvaluation['problems'] = [];
  content.fields.forEach((field, fieldIndex) => {
    if (!isFieldVisible(field, content)) {
      return;
    }
    const parsed = parseField(field, content.inputs[fieldIndex] ?? null, content, rules);
    if (!parsed.isValid) {
      problems.push({ fieldIndex, field, problem: parsed.problem });
    } else if (!isMediaField(field)) {
      entries.push([field.key, parsed.value]);
    }
  });
  return { attributes: Object.fromEntries(entries), problems };
}
