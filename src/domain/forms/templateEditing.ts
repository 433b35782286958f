import type { Layer } from '@/domain/layers/types';

import { createFieldKey, hasOptions, isMediaField } from './fields';
import type { FieldDefinition, FormTemplate, VisibilityCondition } from './types';

/** Returns the fields on which the visibility of the field with `fieldKey` can depend. */
export function listConditionSources(
  fields: FieldDefinition[],
  fieldKey: string,
): FieldDefinition[] {
  return fields.filter(
    (field) =>
      !isMediaField(field) && field.key !== fieldKey && field.visibleWhen?.fieldKey !== fieldKey,
  );
}

function canMeetCondition(
  fields: FieldDefinition[],
  { fieldKey, value }: VisibilityCondition,
): boolean {
  const source = fields.find((field) => field.key === fieldKey);
  if (!source || isMediaField(source)) {
    return false;
  }
  return hasOptions(source)
    ? source.options.includes(String(value))
    : (source.type === 'boolean') === (typeof value === 'boolean');
}

/** A condition that can no longer be met would hide its field permanently. */
function dropUnreachableConditions(fields: FieldDefinition[]): FieldDefinition[] {
  return fields.map((field) =>
    field.visibleWhen && !canMeetCondition(fields, field.visibleWhen)
      ? { ...field, visibleWhen: null }
      : field,
  );
}

export function appendField(
  fields: FieldDefinition[],
  field: Omit<FieldDefinition, 'key'>,
): FieldDefinition[] {
  const usedKeys = fields.map(({ key }) => key);
  return [...fields, { ...field, key: createFieldKey(field.label, usedKeys) }];
}

/** The key stays, whatever the new label, so that stored values stay with their field. */
export function replaceField(
  fields: FieldDefinition[],
  key: string,
  changes: Omit<FieldDefinition, 'key'>,
): FieldDefinition[] {
  return dropUnreachableConditions(
    fields.map((field) => (field.key === key ? { ...changes, key } : field)),
  );
}

export function removeField(fields: FieldDefinition[], key: string): FieldDefinition[] {
  return dropUnreachableConditions(fields.filter((field) => field.key !== key));
}

export function fitsLayer(
  template: Pick<FormTemplate, 'geometryType'>,
  layer: Pick<Layer, 'geometryType'>,
): boolean {
  return template.geometryType === null || template.geometryType === layer.geometryType;
}
