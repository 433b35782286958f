/** Returns `name`, or `name (2)` and so on when one of `items` has that name already. */
export function findUnusedName(items: { name: string }[], name: string): string {
  const usedNames = new Set(items.map((item) => item.name));
  let unusedName = name;
  for (let number = 2; usedNames.has(unusedName); number += 1) {
    unusedName = `${name} (${number})`;
  }
  return unusedName;
}
