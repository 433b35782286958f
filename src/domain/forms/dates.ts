import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** Returns `YYYY-MM-DD` in the time zone of the device. */
export function toDateText(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function isDateText(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}
