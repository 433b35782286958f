import escape from 'lodash/escape';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** XML 1.0 cannot hold these, even as character references. */
const FORBIDDEN_CHARACTER_PATTERN = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

export function escapeXml(text: string): string {
  return escape(text).replace(FORBIDDEN_CHARACTER_PATTERN, ' ');
}

/** Returns nothing for an empty `text`. */
export function formatTextElement(name: string, text: string): string {
  return text === '' ? '' : `<${name}>${escapeXml(text)}</${name}>`;
}
