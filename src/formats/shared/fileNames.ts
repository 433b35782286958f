const MAX_NAME_LENGTH = 60;
const FORBIDDEN_CHARACTERS_PATTERN = /[\u0000-\u001f<>:"/\\|?*%#]+/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentDirectory(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

/** Returns the file name without its last extension. */
export function getBaseName(path: string): string {
  return getFileName(path).replace(/(.)\.[^.]*$/, '$1');
}

/** Returns the last extension, in lower case and without the dot. */
export function getExtension(path: string): string {
  return getFileName(path)
    .slice(getBaseName(path).length + 1)
    .toLowerCase();
}

/** Converts a user's text to a base name that Windows, macOS, Android and iOS all accept. */
export function toSafeBaseName(text: string): string {
  const name = Array.from(text.replace(FORBIDDEN_CHARACTERS_PATTERN, '_'))
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return name === '' || WINDOWS_DEVICE_NAME_PATTERN.test(name) ? `_${name}` : name;
}
