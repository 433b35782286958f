import type { AccuracyClassSettings } from '@/domain/accuracyClass/types';
import type { FeatureId } from '@/domain/features/types';
import type { Bounds } from '@/domain/geometry/types';
import type { SymbologyFieldKeys } from '@/domain/symbology/types';
import type { SqlValue } from '@/platform/sql';
import type { SqlSession } from '@/storage/Database';

import { splitLinesByClass } from './splitLinesByClass';

export interface LayerSourceKey extends SymbologyFieldKeys {
  layerId: string;
  /** Colours the lines by accuracy class. */
  classSettings?: AccuracyClassSettings | null;
}

export interface FeatureTextPage {
  /** GeoJSON features separated by commas. */
  featureList: string;
  /** `null` for an empty page. */
  lastId: FeatureId | null;
}

/** `json_each` takes any key, whereas a JSON path cannot hold every character. */
function selectAttribute(keyParameter: string): string {
  return `iif(${keyParameter} IS NULL, NULL,
    (SELECT atom FROM json_each(attributes) WHERE key = ${keyParameter}))`;
}

/** SQLite joins the stored GeoJSON texts, so that no geometry is parsed. */
async function readFeatureTexts(
  session: SqlSession,
  { labelFieldKey, colorFieldKey, classSettings }: LayerSourceKey,
  rowQuery: string,
  parameters: SqlValue[],
): Promise<FeatureTextPage> {
  const [row] = await session.query(
    `SELECT max(id), group_concat(
       '{"type":"Feature","properties":' || json_patch('{}', json_object(
         'id', CAST(id AS TEXT),
         'color', color,
         'label', ${selectAttribute('label_key')},
         'option', ${selectAttribute('color_key')}
       )) || ',"geometry":' || geometry || '}')
     FROM (SELECT ? AS label_key, ? AS color_key), (${rowQuery})`,
    [labelFieldKey, colorFieldKey, ...parameters],
  );
  const [lastId, featureList] = row as [FeatureId | null, string | null];
  if (featureList && classSettings) {
    return { lastId, featureList: await splitLinesByClass(session, featureList, classSettings) };
  }
  return { lastId, featureList: featureList ?? '' };
}

export function readFeatureTextPage(
  session: SqlSession,
  sourceKey: LayerSourceKey,
  { afterId, pageSize }: { afterId: FeatureId; pageSize: number },
): Promise<FeatureTextPage> {
  return readFeatureTexts(
    session,
    sourceKey,
    `SELECT id, color, attributes, geometry FROM features
     WHERE layer_id = ? AND status = 'saved' AND id > ? ORDER BY id LIMIT ?`,
    [sourceKey.layerId, afterId, pageSize],
  );
}

/** `changedIds` includes the deleted features, and `featureList` does not. */
export async function readChangesSince(
  session: SqlSession,
  sourceKey: LayerSourceKey,
  revision: number,
): Promise<{ changedIds: FeatureId[]; featureList: string }> {
  const idQuery = 'SELECT feature_id FROM feature_changes WHERE layer_id = ? AND revision > ?';
  const parameters = [sourceKey.layerId, revision];
  const idRows = await session.query(idQuery, parameters);
  const { featureList } = await readFeatureTexts(
    session,
    sourceKey,
    `SELECT id, color, attributes, geometry FROM features WHERE id IN (${idQuery})`,
    parameters,
  );
  return { changedIds: idRows.map((row) => Number(row[0])), featureList };
}

export async function readLayerRevision(
  session: SqlSession,
  layerId: string,
): Promise<{ revision: number; baseRevision: number }> {
  const [row] = await session.query(
    'SELECT revision, base_revision FROM layer_revisions WHERE layer_id = ?',
    [layerId],
  );
  return { revision: Number(row?.[0] ?? 0), baseRevision: Number(row?.[1] ?? 0) };
}

/** Unlike a count, it reads no more than `featureCount` index entries. */
export async function hasMoreFeaturesThan(
  session: SqlSession,
  layerId: string,
  featureCount: number,
): Promise<boolean> {
  const rows = await session.query(
    `SELECT 1 FROM features WHERE layer_id = ? AND status = 'saved' LIMIT 1 OFFSET ?`,
    [layerId, featureCount],
  );
  return rows.length > 0;
}

/** Returns the bounds of the `featureCount` newest features, or `null` for an empty layer. */
export async function readRecentBounds(
  session: SqlSession,
  layerId: string,
  featureCount: number,
): Promise<Bounds | null> {
  const [row] = await session.query(
    `SELECT min(west), min(south), max(east), max(north) FROM (
       SELECT west, south, east, north FROM features
       WHERE layer_id = ? AND status = 'saved' ORDER BY id DESC LIMIT ?)`,
    [layerId, featureCount],
  );
  return row?.[0] === null ? null : (row as Bounds);
}
