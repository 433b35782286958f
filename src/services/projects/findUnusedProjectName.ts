import type { ServiceContext } from '@/services/ServiceContext';
import { listProjectSummaries } from '@/storage/projects/projectRepository';

/** Returns `name`, or `name (2)` and so on when a project has that name already. */
export async function findUnusedProjectName(
  { database }: ServiceContext,
  name: string,
): Promise<string> {
  const usedNames = (await database.read(listProjectSummaries)).map((project) => project.name);
  let unusedName = name;
  for (let number = 2; usedNames.includes(unusedName); number += 1) {
    unusedName = `${name} (${number})`;
  }
  return unusedName;
}
