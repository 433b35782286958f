import type { Attributes, AttributeValue } from '@/domain/features/types';
import type { Geometry } from '@/domain/geometry/types';
import { formatAttributeText } from '@/formats/shared/attributeValues';

import { decodeString, encodeString } from './dxfText';
import { XDATA_CODES } from './groupCodes';
import { type DxfRecord, getNumber, getText, listTexts, splitRecord } from './records';

// Jalon's XDATA is a role, and then one `{ name, value }` list for each attribute.

export const APPLICATION_NAME = 'JALON';

/** The first entity of a feature has its geometry type. The others continue or label it. */
export type EntityRole = Geometry['type'] | 'Part' | 'Hole' | 'Label';

/** AutoCAD limits a string to 255 bytes, and the XDATA of an entity to 16 kB of UTF-16. */
const MAX_STRING_LENGTH = 255;
const MAX_ATTRIBUTES_LENGTH = 8000;

/** An escaped character takes up to 7 bytes. */
const SAFE_CHUNK_PATTERN = /[^]{1,36}/g;

function formatString(text: string): string {
  const encodedText = encodeString(text);
  if (encodedText.length <= MAX_STRING_LENGTH) {
    return `1000\n${encodedText}\n`;
  }
  return (text.match(SAFE_CHUNK_PATTERN) ?? []).map(formatString).join('');
}

function formatValue(value: NonNullable<AttributeValue>): string {
  if (typeof value === 'number') return `1040\n${value}\n`;
  if (typeof value === 'boolean') return `1070\n${Number(value)}\n`;
  return formatString(formatAttributeText(value));
}

export function formatRole(role: EntityRole): string {
  return `1001\n${APPLICATION_NAME}\n1000\n${role}\n`;
}

/** Calls `onOmitted` for each attribute that does not fit in the entity. */
export function formatAttributes(
  attributes: Attributes,
  onOmitted: (name: string) => void,
): string {
  let groups = '';
  for (const name in attributes) {
    const value = attributes[name] ?? null;
    if (value === null) continue;
    const attributeGroups = `1002\n{\n1000\n${encodeString(name).slice(0, MAX_STRING_LENGTH)}\n${formatValue(value)}1002\n}\n`;
    if (groups.length + attributeGroups.length > MAX_ATTRIBUTES_LENGTH) onOmitted(name);
    else groups += attributeGroups;
  }
  return groups;
}

function readAttribute(list: DxfRecord): [string, AttributeValue] {
  const [name = '', ...chunks] = listTexts(list, XDATA_CODES.string).map(decodeString);
  if (list.codes.includes(XDATA_CODES.real)) return [name, getNumber(list, XDATA_CODES.real)];
  if (list.codes.includes(XDATA_CODES.integer))
    return [name, getNumber(list, XDATA_CODES.integer) === 1];
  return [name, chunks.join('')];
}

/** Returns `null` for an entity that Jalon did not write. */
export function readExtendedData(
  entity: DxfRecord,
): { role: string; attributes: Attributes } | null {
  const data = splitRecord(entity, XDATA_CODES.application).find(
    (part) => getText(part, XDATA_CODES.application) === APPLICATION_NAME,
  );
  if (!data) {
    return null;
  }
  const lists = splitRecord(data, XDATA_CODES.listMark).filter(
    (list) => getText(list, XDATA_CODES.listMark) === '{',
  );
  return {
    role: getText(data, XDATA_CODES.string),
    attributes: Object.fromEntries(lists.map(readAttribute)),
  };
}
