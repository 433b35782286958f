import type { NoticeLog } from '@/formats/notices';

/**
 * Returns a function that makes each name unique, ignoring case, by appending `_2`, `_3` and so on.
 * `joinName` can shorten the name to make room for the suffix.
 */
export function createNameAllocator(
  joinName = (name: string, suffix: string): string => name + suffix,
): (name: string) => string {
  // Assigning to this key would set the prototype of an object instead of an attribute.
  const usedNames = new Set(['__proto__']);
  const lastNumberByName = new Map<string, number>();
  return (name) => {
    let number = lastNumberByName.get(name) ?? 1;
    let uniqueName = joinName(name, '');
    while (usedNames.has(uniqueName.toLowerCase())) {
      number += 1;
      uniqueName = joinName(name, `_${number}`);
    }
    lastNumberByName.set(name, number);
    usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  };
}

/** Like `createNameAllocator`, and reports each name that it changes. */
export function createColumnNamer(
  losses: NoticeLog,
  joinName?: (name: string, suffix: string) => string,
): (name: string) => string {
  const allocateName = createNameAllocator(joinName);
  return (name) => {
    const columnName = allocateName(name);
    if (columnName !== name) losses.addNotice('nameShortened', { text: `${name} → ${columnName}` });
    return columnName;
  };
}
