/** Enough for one epoch of a four-constellation receiver. */
const DISPLAYED_BYTE_COUNT = 3000;

/** A line break, or the boundary between two of Trimble Mobile Manager's JSON messages. */
const LINE_SEPARATOR_PATTERN = /[\r\n]+|(?<=\})(?=\{")/;

function escapeByte(character: string): string {
  return `\\x${character.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`;
}

/** Returns the last lines of a device log, with each binary byte written as `\xHH`. */
export function formatLogLines(logBytes: Uint8Array): string[] {
  const lines = String.fromCharCode(...logBytes.subarray(-DISPLAYED_BYTE_COUNT)).split(
    LINE_SEPARATOR_PATTERN,
  );
  const isFirstLineCut = logBytes.length > DISPLAYED_BYTE_COUNT && lines.length > 1;
  return lines
    .slice(isFirstLineCut ? 1 : 0)
    .filter((line) => line !== '')
    .map((line) => line.replace(/[^ -~]/g, escapeByte));
}

/** Of a receiver's many sentences, GGA is the one that shows its position and fix. */
export function findLastSentence(lines: string[]): string | undefined {
  return lines.findLast((line) => /^\$..GGA,/.test(line)) ?? lines.at(-1);
}
