import { findUnusedName } from '@/domain/text/findUnusedName';
import type { ServiceContext } from '@/services/ServiceContext';
import { listProjectSummaries } from '@/storage/projects/projectRepository';

export async function findUnusedProjectName(
  { database }: ServiceContext,
  name: string,
): Promise<string> {
  return findUnusedName(await database.read(listProjectSummaries), name);
}
