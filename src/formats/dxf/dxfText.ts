import { COMMON_CODES, MTEXT_CODES } from './groupCodes';
import { type DxfRecord, getText, listTexts } from './records';

const SYMBOLS_BY_CODE: Record<string, string> = {
  c: 'Ø',
  d: '°',
  p: '±',
  '%': '%',
  o: '',
  u: '',
  k: '',
};

const OUTSIDE_WINDOWS_1252 = /[^\x00-\x7e\xa0-\xff€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]|\\(?=U\+)/g;

// In order: an escaped character, a stacked fraction, a code with an argument, a switch, a brace.
const MTEXT_CODE = /\\([\\{}])|\\S([^;]*);|\\[ACcFfHpQTW][^;]*;|\\([PN~])|\\[KkLlOo]|[{}]/g;

/** Undoes the escapes that any DXF string may hold: `\U+00E9`, and `^J` for a control character. */
export function decodeString(text: string): string {
  return text.replace(
    /\\U\+([\dA-Fa-f]{4})|\^([@-_ ])/g,
    (_escape, hexDigits?: string, letter = ' ') => {
      if (hexDigits) return String.fromCharCode(parseInt(hexDigits, 16));
      return letter === ' ' ? '^' : String.fromCharCode(letter.charCodeAt(0) - 64);
    },
  );
}

/** Returns one line of Windows-1252 characters, so that a user's text cannot start a new group. */
export function encodeString(text: string): string {
  return text
    .replace(/[\x00-\x1f^]/g, (character) =>
      character === '^' ? '^ ' : `^${String.fromCharCode(character.charCodeAt(0) + 64)}`,
    )
    .replace(
      OUTSIDE_WINDOWS_1252,
      (character) => `\\U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`,
    );
}

/** A TEXT entity has a single line, and reads `%%` as the start of a symbol. */
export function encodeLabel(text: string): string {
  return encodeString(
    text.replace(/\s+/g, ' ').replace(/%{2,}/g, (percentSigns) => percentSigns.repeat(3)),
  );
}

function removeMtextFormatting(text: string): string {
  return text.replace(
    MTEXT_CODE,
    (_code, character?: string, fraction?: string, separator?: string) => {
      if (separator) return separator === '~' ? ' ' : '\n';
      return character ?? fraction?.replace(/[#^]/, '/') ?? '';
    },
  );
}

/** Returns the text of a TEXT, MTEXT or ATTRIB as it is displayed. */
export function readDisplayedText(entity: DxfRecord): string {
  const text =
    entity.type === 'MTEXT'
      ? removeMtextFormatting(
          decodeString(
            listTexts(entity, MTEXT_CODES.leadingText).join('') +
              getText(entity, COMMON_CODES.text),
          ),
        )
      : decodeString(getText(entity, COMMON_CODES.text));
  return text.replace(
    /%%(.)/g,
    (code, letter: string) => SYMBOLS_BY_CODE[letter.toLowerCase()] ?? code,
  );
}
