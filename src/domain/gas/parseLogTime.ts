import { parseISO } from 'date-fns/parseISO';

/** What the times of a log leave unstated. */
export interface LogClock {
  /** False for the time zone of the phone. */
  isUtc: boolean;
  /** `YYYY-MM-DD`, for times without a date. */
  date: string | null;
}

const UNIX_SECONDS_PATTERN = /^\d{10}(\.\d+)?$/;
const UNIX_MILLISECONDS_PATTERN = /^\d{13}$/;
const DATE_TIME_PATTERN =
  /^(?:([\d/.-]{6,10})[T\s]+)?(\d{1,2})(:\d\d(?::\d\d(?:[.,]\d+)?)?)\s*([AP]M)?\s*(Z|[+-]\d\d(?::?\d\d)?)?$/;
const MONTH_FIRST_PATTERN = /^\d\d?\/(1[3-9]|[23]\d)\/|\d\s*[AP]M/i;

/** True for a date whose second number exceeds 12, and for the 12-hour clock of American loggers. */
export function isMonthFirstTime(text: string): boolean {
  return MONTH_FIRST_PATTERN.test(text);
}

function toIsoDate(dateText: string, isMonthFirst: boolean): string {
  const parts = dateText.split(/[/.-]/).map((part) => part.padStart(2, '0'));
  const [first = '', second, year = ''] = parts;
  if (first.length === 4) return parts.join('-');
  const fullYear = year.padStart(4, '20');
  return isMonthFirst ? `${fullYear}-${first}-${second}` : `${fullYear}-${second}-${first}`;
}

function toIsoHours(hours: string, meridiem: string | undefined): string {
  const afternoonOffset = meridiem === 'PM' ? 12 : 0;
  return String(meridiem ? (Number(hours) % 12) + afternoonOffset : hours).padStart(2, '0');
}

/** Also accepts the French `9h30`, and a zone written as UTC or GMT. */
function matchDateTime(text: string): RegExpExecArray | null {
  return DATE_TIME_PATTERN.exec(
    text
      .toUpperCase()
      .replace('H', ':')
      .replace(/(UTC|GMT)$/, 'Z'),
  );
}

/** Returns milliseconds since 1970, or `null` when `text` is not a time. */
export function parseLogTime(text: string, clock: LogClock, isMonthFirst = false): number | null {
  if (UNIX_SECONDS_PATTERN.test(text)) return Math.round(Number(text) * 1000);
  if (UNIX_MILLISECONDS_PATTERN.test(text)) return Number(text);

  const match = matchDateTime(text) ?? [];
  const defaultZone = clock.isUtc ? 'Z' : '';
  const [, dateText = clock.date, hours, minutesAndSeconds, meridiem, zone = defaultZone] = match;
  if (!dateText || !hours) {
    return null;
  }
  const isoDate = toIsoDate(dateText, isMonthFirst);
  const isoText = `${isoDate}T${toIsoHours(hours, meridiem)}${minutesAndSeconds}${zone}`;
  const timeMs = parseISO(isoText).getTime();
  return Number.isNaN(timeMs) ? null : timeMs;
}

export function isTimeWithoutDate(text: string): boolean {
  const match = matchDateTime(text);
  return match !== null && match[1] === undefined;
}
