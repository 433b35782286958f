import type { Attributes, AttributeValue } from '@/domain/features/types';

/** XML may repeat a name. A different value then gets a numbered name, such as `name_2`. */
export function addAttribute(attributes: Attributes, name: string, value: AttributeValue): void {
  let key = name;
  for (let number = 2; isKeyUsed(attributes, key, value); number += 1) key = `${name}_${number}`;
  attributes[key] = value;
}

function isKeyUsed(attributes: Attributes, key: string, value: AttributeValue): boolean {
  return (
    key === '__proto__' ||
    (Object.hasOwn(attributes, key) && String(attributes[key]) !== String(value))
  );
}
