import uniq from 'lodash/uniq';

import type { AttributeValue } from '@/domain/features/types';
import type { Language } from '@/domain/settings/types';

import type { FieldProblem } from './evaluateForm';
import { createField, hasOptions, isMediaField } from './fields';
import { isOfferedValue } from './formFields';
import { incrementSequence } from './initialValues';
import { parseInputValue, toInputValue } from './inputValues';
import type { FieldDefinition, FieldType, InputValue, VisibilityCondition } from './types';

/** A field while it is edited. Numbers are the text that was typed. */
export interface FieldSettings extends Pick<
  FieldDefinition,
  'label' | 'type' | 'required' | 'unit' | 'isMultiline' | 'remembersLastValue' | 'isAutoNumbered'
> {
  optionsText: string;
  minText: string;
  maxText: string;
  defaultInput: InputValue;
  conditionFieldKey: string | null;
  conditionInput: InputValue;
}

export type SettingsProblem = 'label' | 'options' | 'limitOrder' | 'firstNumber' | 'conditionValue';

interface ParsedSettings {
  field: Omit<FieldDefinition, 'key'>;
  problems: { name: keyof FieldSettings; problem: SettingsProblem }[];
  numberProblems: { name: keyof FieldSettings; problem: FieldProblem }[];
}

export function canAutoNumber(type: FieldType): boolean {
  return type === 'text' || type === 'number' || type === 'barcode';
}

/** Reads one option a line, or a single line with `;` or tabs between the options. */
export function parseOptionsText(text: string): string[] {
  const lines = text.trim().split(/[\r\n]+/);
  const options = lines.length === 1 ? text.split(/[;\t]/) : lines;
  return uniq(
    options.map((option) => option.replaceAll('\t', ' ').trim()).filter((option) => option !== ''),
  );
}

export function toFieldSettings(field: FieldDefinition, language: Language): FieldSettings {
  const { label, type, required, unit, isMultiline, remembersLastValue, isAutoNumbered } = field;
  return {
    label,
    type,
    required,
    unit,
    isMultiline,
    remembersLastValue,
    isAutoNumbered,
    optionsText: field.options.join('\n'),
    minText: String(toInputValue(field.min, language) ?? ''),
    maxText: String(toInputValue(field.max, language) ?? ''),
    defaultInput: toInputValue(field.defaultValue, language),
    conditionFieldKey: field.visibleWhen?.fieldKey ?? null,
    conditionInput: field.visibleWhen?.value ?? null,
  };
}

function parseCondition({
  conditionFieldKey,
  conditionInput,
}: FieldSettings): VisibilityCondition | null {
  const isComplete =
    conditionFieldKey !== null && conditionInput !== null && !Array.isArray(conditionInput);
  return isComplete ? { fieldKey: conditionFieldKey, value: conditionInput } : null;
}

/** Drops the settings that do not apply to the chosen type. */
export function parseFieldSettings(settings: FieldSettings, language: Language): ParsedSettings {
  const { type } = settings;
  const numberProblems: ParsedSettings['numberProblems'] = [];

  function parseValue(
    name: 'minText' | 'maxText' | 'defaultInput',
    min: number | null,
    max: number | null,
  ): AttributeValue {
    const parsed = parseInputValue({ type, min, max }, settings[name], language);
    if (!parsed.isValid) numberProblems.push({ name, problem: parsed.problem });
    return parsed.isValid ? parsed.value : null;
  }

  function parseLimit(name: 'minText' | 'maxText'): number | null {
    const limit = type === 'number' ? parseValue(name, null, null) : null;
    return typeof limit === 'number' ? limit : null;
  }

  const isAutoNumbered = settings.isAutoNumbered && canAutoNumber(type);
  const field = createField({
    key: '',
    label: settings.label.trim(),
    type,
    required: settings.required,
    options: hasOptions(settings) ? parseOptionsText(settings.optionsText) : [],
    min: parseLimit('minText'),
    max: parseLimit('maxText'),
    unit: type === 'number' ? settings.unit.trim() : '',
    isMultiline: type === 'text' && settings.isMultiline,
    remembersLastValue: settings.remembersLastValue && !isAutoNumbered && !isMediaField(settings),
    isAutoNumbered,
    visibleWhen: parseCondition(settings),
  });
  const defaultValue = parseValue('defaultInput', field.min, field.max);
  field.defaultValue = isOfferedValue(field, defaultValue) || type === 'date' ? defaultValue : null;
  return { field, problems: listProblems(settings, field), numberProblems };
}

function listProblems(settings: FieldSettings, field: FieldDefinition): ParsedSettings['problems'] {
  const problems: ParsedSettings['problems'] = [];
  if (field.label === '') {
    problems.push({ name: 'label', problem: 'label' });
  }
  if (hasOptions(field) && field.options.length === 0) {
    problems.push({ name: 'optionsText', problem: 'options' });
  }
  if (field.min !== null && field.max !== null && field.min > field.max) {
    problems.push({ name: 'maxText', problem: 'limitOrder' });
  }
  if (field.isAutoNumbered && incrementSequence(field.defaultValue) === null) {
    problems.push({ name: 'defaultInput', problem: 'firstNumber' });
  }
  if (settings.conditionFieldKey !== null && !field.visibleWhen) {
    problems.push({ name: 'conditionInput', problem: 'conditionValue' });
  }
  return problems;
}
