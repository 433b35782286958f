import { listVertexCoordinates } from '@/domain/geometry/coordinates';
import type { Geometry } from '@/domain/geometry/types';
import { createWkbCursor, readWkb } from '@/domain/geometry/wkb';
import type { ServiceContext } from '@/services/ServiceContext';

// Plain SQL, independent of the repositories. Ids and times are left out, so that two runs compare.
const USER_DATA_QUERIES = {
  projects: 'SELECT name, crs_code, geoid_id FROM projects WHERE is_published ORDER BY name',
  layers: `SELECT p.name, l.name FROM layers l JOIN projects p ON p.id = l.project_id
    WHERE p.is_published AND l.is_published ORDER BY 1, 2`,
  features: `SELECT p.name, l.name, f.status, hex(f.geometry), f.attributes,
      (SELECT json_group_array(json_array(vertex_index, origin, height_reference, measurement))
        FROM vertex_metadata WHERE feature_id = f.id),
      (SELECT json_group_array(state ORDER BY state) FROM media WHERE feature_id = f.id),
      (SELECT tool_state FROM draft_states WHERE feature_id = f.id),
      (SELECT nullif(input_values, '{}') FROM form_drafts WHERE feature_id = f.id)
    FROM features f JOIN layers l ON l.id = f.layer_id JOIN projects p ON p.id = l.project_id
    WHERE p.is_published AND l.is_published ORDER BY p.name, l.name, f.id`,
  tracks: `SELECT t.name, t.point_count, t.ended_at IS NULL FROM tracks t
    JOIN projects p ON p.id = t.project_id WHERE p.is_published ORDER BY p.name, t.name`,
};

const INCONSISTENCY_QUERIES = [
  "SELECT * FROM pragma_integrity_check WHERE integrity_check != 'ok'",
  'PRAGMA foreign_key_check',
  `SELECT 'wrong point_count', name FROM tracks
    WHERE point_count != (SELECT count(*) FROM track_points WHERE track_id = tracks.id)`,
  `SELECT 'wrong feature_count', name FROM layers LEFT JOIN layer_revisions ON layer_id = id
    WHERE coalesce(feature_count, 0) !=
      (SELECT count(*) FROM features f WHERE f.layer_id = layers.id AND status = 'saved')`,
];

const VERTEX_COUNTS_QUERY = `SELECT f.id, f.geometry, count(*) FROM features f
  JOIN vertex_metadata ON feature_id = f.id GROUP BY f.id`;

const MEDIA_PATHS_QUERY = `SELECT 'layers/' || f.layer_id || '/' || file_name.value
  FROM media m JOIN features f ON f.id = m.feature_id JOIN layers l ON l.id = f.layer_id
    JOIN projects p ON p.id = l.project_id,
    json_each(json_array(m.file_path, m.thumbnail_path, m.background_path)) AS file_name
  WHERE p.is_published AND file_name.value IS NOT NULL`;

const UNPUBLISHED_ROWS_QUERY = `SELECT name FROM projects WHERE NOT is_published
  UNION ALL SELECT name FROM layers WHERE NOT is_published`;

function readRows({ database }: ServiceContext, sql: string) {
  return database.read(({ query }) => query(sql, []));
}

async function readRowTexts(context: ServiceContext, sql: string): Promise<string[]> {
  return (await readRows(context, sql)).map((row) => row.join(' | '));
}

export async function listFilePaths(context: ServiceContext, directory: string): Promise<string[]> {
  const paths: string[] = [];
  for (const entry of await context.platform.files.listDirectory(directory)) {
    paths.push(...(entry.isDirectory ? await listFilePaths(context, entry.path) : [entry.path]));
  }
  return paths;
}

/** Returns what the user can see, as one text for each row. */
export async function readUserData(context: ServiceContext): Promise<Record<string, string[]>> {
  const userData: Record<string, string[]> = {};
  for (const [name, sql] of Object.entries(USER_DATA_QUERIES)) {
    userData[name] = await readRowTexts(context, sql);
  }
  return userData;
}

/** Returns the half-written states, which must not exist at any moment. */
export async function listInconsistencies(context: ServiceContext): Promise<string[]> {
  const inconsistencies: string[] = [];
  for (const sql of INCONSISTENCY_QUERIES) {
    inconsistencies.push(...(await readRowTexts(context, sql)));
  }
  for (const [featureId, geometry, rowCount] of await readRows(context, VERTEX_COUNTS_QUERY)) {
    if (
      listVertexCoordinates(readWkb(createWkbCursor(geometry as Uint8Array)) as Geometry).length !==
      rowCount
    ) {
      inconsistencies.push(`featureId=${featureId} has ${rowCount} metadata rows`);
    }
  }
  for (const path of await readRowTexts(context, MEDIA_PATHS_QUERY)) {
    if (!(await context.platform.files.getEntry(path))?.sizeBytes) {
      inconsistencies.push(`path=${path} is missing or empty`);
    }
  }
  return inconsistencies;
}

/** Returns the hidden rows and the files that no row names, which start-up must delete. */
export async function listOrphans(context: ServiceContext): Promise<string[]> {
  const mediaPaths = await readRowTexts(context, MEDIA_PATHS_QUERY);
  return [
    ...(await readRowTexts(context, UNPUBLISHED_ROWS_QUERY)),
    ...(await listFilePaths(context, 'temporary')),
    ...(await listFilePaths(context, 'layers')).filter((path) => !mediaPaths.includes(path)),
  ];
}
