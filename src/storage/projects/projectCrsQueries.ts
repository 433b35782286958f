import { like } from 'drizzle-orm';

import type { SqlSession } from '@/storage/Database';
import { projects } from '@/storage/schema/projects';

/** Returns the PROJ strings that projects use, so that a CRS is added only once. */
export async function listCustomCrsCodes(session: SqlSession): Promise<string[]> {
  const rows = await session.orm
    .selectDistinct({ crsCode: projects.crsCode })
    .from(projects)
    .where(like(projects.crsCode, '+%'));
  return rows.map((row) => row.crsCode);
}
