const DOLLAR = 0x24;
const ASTERISK = 0x2a;
const FIRST_PRINTABLE = 0x20;
const LAST_PRINTABLE = 0x7e;

/** The standard allows 82 characters, but proprietary sentences exceed 200. */
const MAX_SENTENCE_LENGTH = 1024;

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

function formatChecksum(checksum: number): string {
  return checksum.toString(16).toUpperCase().padStart(2, '0');
}

/** Returns `$body*hh` and a line end. */
export function formatSentence(body: string): string {
  let checksum = 0;
  for (let index = 0; index < body.length; index++) {
    checksum ^= body.charCodeAt(index);
  }
  return `$${body}*${formatChecksum(checksum)}\r\n`;
}

/** Returns `null` for a field that is empty, absent or not a decimal number. */
export function parseNumberField(field: string | undefined): number | null {
  return field && DECIMAL_PATTERN.test(field) ? Number(field) : null;
}

/**
 * Returns a function that takes bytes in any chunking. `onSentence` receives the text between `$`
 * and `*` of each sentence whose checksum is valid. No line end is needed, and whatever lies
 * between sentences is skipped.
 */
export function createSentenceReader(
  onSentence: (body: string) => void,
): (bytes: Uint8Array) => void {
  let section: 'gap' | 'body' | 'checksum' = 'gap';
  let bodyCodes: number[] = [];
  let computedChecksum = 0;
  let statedChecksum = '';

  function readChecksumDigit(byte: number): void {
    statedChecksum += String.fromCharCode(byte);
    if (statedChecksum.length === 2) {
      section = 'gap';
      if (statedChecksum.toUpperCase() === formatChecksum(computedChecksum)) {
        onSentence(String.fromCharCode.apply(null, bodyCodes));
      }
    }
  }

  return (bytes) => {
    for (let index = 0, byteCount = bytes.length; index < byteCount; index++) {
      const byte = bytes[index] ?? 0;
      if (byte === DOLLAR) {
        section = 'body';
        bodyCodes = [];
        computedChecksum = 0;
        statedChecksum = '';
      } else if (section === 'body') {
        if (byte === ASTERISK) {
          section = 'checksum';
        } else if (
          byte < FIRST_PRINTABLE ||
          byte > LAST_PRINTABLE ||
          bodyCodes.length === MAX_SENTENCE_LENGTH
        ) {
          section = 'gap';
        } else {
          bodyCodes.push(byte);
          computedChecksum ^= byte;
        }
      } else if (section === 'checksum') {
        readChecksumDigit(byte);
      }
    }
  };
}
