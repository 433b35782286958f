import { normalizeSearchText } from '@/domain/text/searchText';

import type { FieldDefinition } from './types';

const MAX_KEY_LENGTH = 40;

export function createField(
  field: Pick<FieldDefinition, 'key' | 'label' | 'type'> & Partial<FieldDefinition>,
): FieldDefinition {
  return {
    required: false,
    options: [],
    min: null,
    max: null,
    unit: '',
    isMultiline: false,
    defaultValue: null,
    remembersLastValue: false,
    isAutoNumbered: false,
    visibleWhen: null,
    ...field,
  };
}

/** Derives a column name from a label: "Diamètre (mm)" gives `diametre_mm`. */
export function createFieldKey(label: string, usedKeys: string[]): string {
  const words = normalizeSearchText(label).match(/[a-z0-9]+/g) ?? [];
  // Most GIS formats refuse a column name that does not start with a letter.
  const prefix = /^[a-z]/.test(words.join('')) ? [] : ['field'];
  const baseKey = [...prefix, ...words].join('_').slice(0, MAX_KEY_LENGTH);
  const lowerCaseKeys = new Set(usedKeys.map((usedKey) => usedKey.toLowerCase()));
  let key = baseKey;
  for (let suffix = 2; lowerCaseKeys.has(key); suffix++) {
    key = `${baseKey}_${suffix}`;
  }
  return key;
}

export function isMediaField({ type }: Pick<FieldDefinition, 'type'>): boolean {
  return type === 'photo' || type === 'sketch';
}

export function hasOptions({ type }: Pick<FieldDefinition, 'type'>): boolean {
  return type === 'choice' || type === 'multipleChoice';
}
