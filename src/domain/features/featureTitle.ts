import type { FieldDefinition } from '@/domain/forms/types';
import { normalizeSearchText } from '@/domain/text/searchText';

import type { Attributes, AttributeValue, Feature } from './types';

/** Attribute names that identify a feature in English and French data, best first. */
const TITLE_ATTRIBUTE_NAMES = [
  'name',
  'nom',
  'matricule',
  'label',
  'libelle',
  'reference',
  'number',
  'numero',
  'identifier',
  'identifiant',
  'id',
  'code',
];

/** The text columns that an export adds. A converted export has a field for each. */
const QUALITY_ATTRIBUTE_NAMES = ['fix_type', 'height_ref', 'time_utc', 'acc_class', 'z_level'];

function toTitle(value: AttributeValue | undefined): string {
  const isPrintable = typeof value === 'string' || typeof value === 'number';
  return isPrintable ? String(value).replace(/\s+/g, ' ').trim() : '';
}

/** Returns the keys that can name a feature, best first. `fields` may be empty. */
export function listTitleKeys(attributeNames: string[], fields: FieldDefinition[]): string[] {
  const normalizedNames = attributeNames.map(normalizeSearchText);
  const descriptiveFields = fields.filter(
    (field) =>
      ['text', 'choice', 'barcode'].includes(field.type) &&
      !field.isMultiline &&
      !QUALITY_ATTRIBUTE_NAMES.includes(field.key),
  );
  return [
    ...fields.filter((field) => field.isAutoNumbered).map((field) => field.key),
    ...TITLE_ATTRIBUTE_NAMES.flatMap((name) => attributeNames[normalizedNames.indexOf(name)] ?? []),
    ...descriptiveFields.map((field) => field.key),
  ];
}

/** Returns the auto-number of a feature, else its name, else its first short text. */
export function findFeatureTitle(attributes: Attributes, fields: FieldDefinition[]): string | null {
  const titles = listTitleKeys(Object.keys(attributes), fields).map((key) =>
    toTitle(attributes[key]),
  );
  return titles.find((title) => title !== '') ?? null;
}

/** A feature that no attribute names gets its serial number. */
export function getFeatureTitle(
  { id, attributes }: Pick<Feature, 'id' | 'attributes'>,
  fields: FieldDefinition[],
): string {
  return findFeatureTitle(attributes, fields) ?? `#${id}`;
}
