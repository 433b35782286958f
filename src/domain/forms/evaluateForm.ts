import isEqual from 'lodash/isEqual';

import { getAttribute, isEmptyValue } from '@/domain/features/attributes';
import type { Attributes } from '@/domain/features/types';
import type { Media } from '@/domain/media/types';
import type { Language } from '@/domain/settings/types';
import { normalizeSearchText } from '@/domain/text/searchText';

import { isMediaField } from './fields';
import { listFieldMedia } from './formFields';
import { parseInputValue, toInputValue } from './inputValues';
import type { FieldDefinition, InputValue, VisibilityCondition } from './types';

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

/** A field that depends on a hidden field is hidden too. A field that has media is visible. */
export function isFieldVisible(
  field: FieldDefinition,
  content: FormContent,
  visitedFields: FieldDefinition[] = [],
): boolean {
  const condition = field.visibleWhen;
  const sourceIndex = content.fields.findIndex(({ key }) => key === condition?.fieldKey);
  const sourceField = content.fields[sourceIndex];
  const hasMedia = listFieldMedia(field, content.media).length > 0;
  if (!condition || !sourceField || hasMedia || visitedFields.includes(field)) {
    return true;
  }
  return (
    [content.inputs[sourceIndex]].flat().some((input) => matchesCondition(input, condition)) &&
    isFieldVisible(sourceField, content, [...visitedFields, field])
  );
}

function matchesCondition(
  input: string | boolean | null | undefined,
  { value }: VisibilityCondition,
): boolean {
  const normalizeValue = (text: string): string =>
    normalizeSearchText(text.trim()).replace(',', '.');
  return typeof input === 'string' && typeof value === 'string'
    ? normalizeValue(input) === normalizeValue(value)
    : input === value;
}

function parseField(
  field: FieldDefinition,
  input: InputValue,
  { media }: FormContent,
  { storedAttributes, language, checksRequired }: FormRules,
): ParsedField {
  const storedValue = getAttribute(storedAttributes, field.key);
  // An untouched value is kept exactly, even when the template has since narrowed its limits.
  const parsed = isEqual(input, toInputValue(storedValue, language))
    ? ({ isValid: true, value: storedValue } as const)
    : parseInputValue(field, input, language);
  const isEmpty = isMediaField(field)
    ? listFieldMedia(field, media).length === 0
    : parsed.isValid && isEmptyValue(parsed.value);
  return isEmpty && field.required && checksRequired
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
