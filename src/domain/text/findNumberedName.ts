/** Numbers a new item after `items`, and skips the names that they already have. */
export function findNumberedName(
  items: { name: string }[],
  formatName: (number: number) => string,
): string {
  const usedNames = new Set(items.map((item) => item.name));
  let number = items.length + 1;
  while (usedNames.has(formatName(number))) {
    number += 1;
  }
  return formatName(number);
}
