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
  /^(?:([\d/.-]{8,10})[T\s]+)?(\d{1,2})(:\d\d(?::\d\d(?:[.,]\d+)?)?)\s*(Z|[+-]\d\d(?::?\d\d)?)?$/;

/** Takes a year-first or a day-first date. */
function toIsoDate(dateText: string): string {
  const parts = dateText.split(/[/.-]/).map((part) => part.padStart(2, '0'));
  return (parts[0]?.length === 4 ? parts : parts.reverse()).join('-');
}

/** Returns milliseconds since 1970, or `null` when `text` is not a time. */
export function parseLogTime(text: string, clock: LogClock): number | null {
  if (UNIX_SECONDS_PATTERN.test(text)) return Math.round(Number(text) * 1000);
  if (UNIX_MILLISECONDS_PATTERN.test(text)) return Number(text);

  const [, dateText = clock.date, hours, minutesAndSeconds, zone = clock.isUtc ? 'Z' : ''] =
    DATE_TIME_PATTERN.exec(text) ?? [];
  if (!dateText || !hours) {
    return null;
  }
  const isoText = `${toIsoDate(dateText)}T${hours.padStart(2, '0')}${minutesAndSeconds}${zone}`;
  const timeMs = parseISO(isoText).getTime();
  return Number.isNaN(timeMs) ? null : timeMs;
}

export function isTimeWithoutDate(text: string): boolean {
  const match = DATE_TIME_PATTERN.exec(text);
  return match !== null && match[1] === undefined;
}
