const ANGLE_PATTERN = /^(-?)(\d{1,3}(?: [0-5]?\d){0,2}(?:\.\d+)?)$/;
const SEPARATOR_PATTERN = /[\s°º'′’"″”]+/g;
const ANGLE_MARKER_PATTERN = /[°º]|^[NSEWO]|[NSEWO]$/i;

/** `O` is the French "ouest". */
const HEMISPHERE_PATTERNS = { longitude: /^[EWO]|[EWO]$/i, latitude: /^[NS]|[NS]$/i };

/** Reads `48°51'24.1"N`, `N48 51.402` or `-1,35°`. Text without a degree sign or hemisphere is `null`. */
export function parseAngleDeg(text: string, axis: keyof typeof HEMISPHERE_PATTERNS): number | null {
  const digits = text.replace(HEMISPHERE_PATTERNS[axis], '').replace(SEPARATOR_PATTERN, ' ');
  const [, sign, parts] = ANGLE_PATTERN.exec(digits.trim().replace(',', '.')) ?? [];
  if (!parts || !ANGLE_MARKER_PATTERN.test(text)) return null;
  const [degrees = 0, minutes = 0, seconds = 0] = parts.split(' ').map(Number);
  const angleDeg = degrees + minutes / 60 + seconds / 3600;
  return sign || /[SWO]/i.test(text) ? -angleDeg : angleDeg;
}
