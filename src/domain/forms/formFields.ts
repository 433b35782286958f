import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { getAttribute, isEmptyValue } from '@/domain/features/attributes';
import type { AttributeColumn, Attributes, AttributeValue } from '@/domain/features/types';
import type { Media } from '@/domain/media/types';
import { parseTypedNumber } from '@/domain/text/parseTypedNumber';

import { isDateText } from './dates';
import { createField, hasOptions, isMediaField } from './fields';
import type { FieldDefinition, FieldType } from './types';

export const FIELD_TYPE_BY_COLUMN_TYPE: Record<AttributeColumn['type'], FieldType> = {
  text: 'text',
  integer: 'number',
  real: 'number',
  boolean: 'boolean',
  date: 'date',
};

export function inferFieldType(value: AttributeValue): FieldType {
  if (Array.isArray(value)) return 'multipleChoice';
  if (typeof value === 'boolean') return 'boolean';
  if (typeof value === 'number') return 'number';
  return value !== null && isDateText(value) ? 'date' : 'text';
}

function canHoldValue({ type }: FieldDefinition, value: AttributeValue): boolean {
  const holdsAnyText = type === 'text' || type === 'choice' || type === 'barcode';
  return holdsAnyText ? typeof value === 'string' : type === inferFieldType(value);
}

/** Tells whether the user could enter `value` in `field` as the template now defines it. */
export function isOfferedValue(field: FieldDefinition, value: AttributeValue): boolean {
  const isListed =
    !hasOptions(field) || [value].flat().every((option) => field.options.includes(String(option)));
  return value === null || (canHoldValue(field, value) && isListed);
}

/** After a change of type, tells whether the new input can show a value of the previous type. */
function canEditValue(field: FieldDefinition, value: AttributeValue): boolean {
  if (field.type === 'text' && typeof value === 'number') return true;
  if (field.type === 'multipleChoice' && typeof value === 'string') return true;
  if (field.type === 'number' && typeof value === 'string') {
    return parseTypedNumber(value, 'fr').isValid;
  }
  return canHoldValue(field, value);
}

/** Gives `field` a type that can show its stored value. */
function fitFieldToValue(field: FieldDefinition, value: AttributeValue): FieldDefinition {
  if (isEmptyValue(value)) {
    return field;
  }
  const type = canEditValue(field, value) ? field.type : inferFieldType(value);
  const storedOptions = hasOptions({ type }) ? [value].flat().map(String) : [];
  return {
    ...field,
    type,
    options: uniq([...field.options, ...storedOptions]),
    isMultiline: field.isMultiline || String(value).includes('\n'),
    hasStoredValue: true,
  };
}

/** Appends a field, labelled with its key, for each attribute that `fields` does not cover. */
export function appendMissingFields(
  fields: FieldDefinition[],
  candidates: Pick<FieldDefinition, 'key' | 'type'>[],
): FieldDefinition[] {
  const extraFields = candidates.map(({ key, type }) => createField({ key, type, label: key }));
  return uniqBy([...fields, ...extraFields], getFieldId);
}

/** Unique within a form. After a change of type, one key can have both an attribute and media. */
export function getFieldId(field: FieldDefinition): string {
  return `${isMediaField(field) ? field.type : 'attribute'}:${field.key}`;
}

export function appendColumnFields(
  templateFields: FieldDefinition[],
  columns: AttributeColumn[],
): FieldDefinition[] {
  return appendMissingFields(
    templateFields,
    columns.map(({ name, type }) => ({ key: name, type: FIELD_TYPE_BY_COLUMN_TYPE[type] })),
  );
}

export function listFieldMedia<Item extends Pick<Media, 'fieldKey' | 'kind'>>(
  field: FieldDefinition,
  media: Item[],
): Item[] {
  return media.filter(({ fieldKey, kind }) => fieldKey === field.key && kind === field.type);
}

export function listStoredFields(attributes: Attributes): Pick<FieldDefinition, 'key' | 'type'>[] {
  return Object.entries(attributes)
    .filter(([, value]) => !isEmptyValue(value))
    .map(([key, value]) => ({ key, type: inferFieldType(value) }));
}

/** Adapts the fields of a layer to one feature, so that nothing stored with it is hidden. */
export function listFeatureFields(
  layerFields: FieldDefinition[],
  attributes: Attributes,
  media: Pick<Media, 'fieldKey' | 'kind'>[],
): FieldDefinition[] {
  const storedFields = listStoredFields(attributes);
  const mediaFields = media.map(({ fieldKey, kind }) => ({ key: fieldKey, type: kind }));
  return appendMissingFields(layerFields, [...storedFields, ...mediaFields]).map((field) =>
    isMediaField(field) ? field : fitFieldToValue(field, getAttribute(attributes, field.key)),
  );
}
