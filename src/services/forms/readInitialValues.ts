import type { Attributes, AttributeValue } from '@/domain/features/types';
import { isMediaField } from '@/domain/forms/fields';
import { getInitialValue, skipUsedValues } from '@/domain/forms/initialValues';
import type { FieldDefinition } from '@/domain/forms/types';
import type { SqlSession } from '@/storage/Database';
import { getLastValues } from '@/storage/forms/lastValueRepository';
import { listAttributeValues } from '@/storage/query/featureMatches';

/** Returns the values of a new feature. An auto-number skips those that the layer has, in drafts too. */
export async function readInitialValues(
  session: SqlSession,
  layerId: string,
  fields: FieldDefinition[],
): Promise<Attributes> {
  const lastValues = await getLastValues(session, layerId);
  const entries: [string, AttributeValue][] = [];
  for (const field of fields.filter((candidate) => !isMediaField(candidate))) {
    const usedValues = field.isAutoNumbered
      ? await listAttributeValues(session, layerId, field.key)
      : [];
    const value = getInitialValue(field, lastValues, new Date());
    entries.push([field.key, skipUsedValues(value, new Set(usedValues.map(String)))]);
  }
  return Object.fromEntries(entries);
}
