import type { Attributes, AttributeValue } from './types';

/** Ignores inherited properties, because an attribute can be named `constructor`. */
export function getAttribute(attributes: Attributes, name: string): AttributeValue {
  return Object.hasOwn(attributes, name) ? (attributes[name] ?? null) : null;
}

export function isEmptyValue(value: AttributeValue): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}
