import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

import type { AngleUnit, Language, LengthUnit } from '@/domain/settings/types';
import {
  convertFromDegrees,
  convertFromMetres,
  convertFromSquareMetres,
} from '@/domain/units/conversions';

/** Stands for an unknown value, which is never shown as 0. */
export const UNKNOWN_VALUE = '–';

const NO_BREAK_SPACE = '\u00a0';

const LOCALES = {
  en: {
    decimalMark: '.',
    dateLocale: enGB,
    justNow: 'just now',
    byteUnits: ['B', 'kB', 'MB', 'GB'],
  },
  fr: {
    decimalMark: ',',
    dateLocale: fr,
    justNow: 'à l’instant',
    byteUnits: ['o', 'ko', 'Mo', 'Go'],
  },
} as const;

/** A value and its unit, for components that style them differently. */
export interface Quantity {
  value: string;
  unit: string;
}

interface FormatSettings {
  language: Language;
  lengthUnit: LengthUnit;
  angleUnit: AngleUnit;
}

/** Inputs are in metres and degrees. Outputs are in the user's language and units. */
export interface Formatters extends FormatSettings {
  lengthSymbol: string;
  angleSymbol: string;
  formatNumber: (value: number | null, decimalCount?: number) => string;
  /** For the initial text of an input: no separator between thousands, no trailing zero. */
  formatInputNumber: (value: number | null, maxDecimalCount?: number) => string;
  describeLength: (lengthM: number | null, decimalCount?: number) => Quantity;
  /** Three decimals under 1 m, two under 10 m and one above. */
  describeAccuracy: (accuracyM: number | null) => Quantity;
  describeArea: (areaM2: number | null) => Quantity;
  formatLength: (lengthM: number | null, decimalCount?: number) => string;
  formatAccuracy: (accuracyM: number | null) => string;
  formatArea: (areaM2: number | null) => string;
  formatAngle: (angleDeg: number | null, decimalCount?: number) => string;
  formatBytes: (byteCount: number) => string;
  /** Takes `YYYY-MM-DD` or an ISO 8601 time. */
  formatDate: (isoText: string) => string;
  formatDateTime: (isoText: string) => string;
  formatRelativeTime: (isoText: string) => string;
}

export function separateThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

function joinQuantity({ value, unit }: Quantity): string {
  return unit === '' ? value : `${value}${NO_BREAK_SPACE}${unit}`;
}

function getAccuracyDecimalCount(accuracyM: number): number {
  if (accuracyM < 1) return 3;
  return accuracyM < 10 ? 2 : 1;
}

export function createFormatters(settings: FormatSettings): Formatters {
  const { language, lengthUnit, angleUnit } = settings;
  const { decimalMark, dateLocale: locale, justNow, byteUnits } = LOCALES[language];
  const lengthSymbol = lengthUnit === 'metres' ? 'm' : 'ft';
  const angleSymbol = angleUnit === 'degrees' ? '°' : 'gon';

  function formatNumber(value: number | null, decimalCount = 0): string {
    if (value === null) return UNKNOWN_VALUE;
    const digits = Math.abs(value).toFixed(decimalCount);
    const [integerDigits = '', decimalDigits] = digits.split('.');
    const sign = value < 0 && Number(digits) !== 0 ? '-' : '';
    const integerText = sign + separateThousands(integerDigits);
    return decimalDigits ? integerText + decimalMark + decimalDigits : integerText;
  }

  function describeLength(lengthM: number | null, decimalCount = 2): Quantity {
    if (lengthM === null) return { value: UNKNOWN_VALUE, unit: '' };
    const length = convertFromMetres(lengthM, lengthUnit);
    return { value: formatNumber(length, decimalCount), unit: lengthSymbol };
  }

  function describeAccuracy(accuracyM: number | null): Quantity {
    return describeLength(accuracyM, getAccuracyDecimalCount(accuracyM ?? 0));
  }

  function describeArea(areaM2: number | null): Quantity {
    if (areaM2 === null) return { value: UNKNOWN_VALUE, unit: '' };
    const area = convertFromSquareMetres(areaM2, lengthUnit);
    return { value: formatNumber(area, area < 1000 ? 2 : 0), unit: `${lengthSymbol}²` };
  }

  function formatAngle(angleDeg: number | null, decimalCount = 0): string {
    if (angleDeg === null) return UNKNOWN_VALUE;
    const value = formatNumber(convertFromDegrees(angleDeg, angleUnit), decimalCount);
    return angleUnit === 'degrees'
      ? value + angleSymbol
      : joinQuantity({ value, unit: angleSymbol });
  }

  function formatBytes(byteCount: number): string {
    const exponent = Math.min(3, Math.floor(Math.log10(Math.max(1, byteCount)) / 3));
    const size = byteCount / 1000 ** exponent;
    const decimalCount = size < 10 && !Number.isInteger(size) ? 1 : 0;
    return joinQuantity({
      value: formatNumber(size, decimalCount),
      unit: byteUnits[exponent] ?? '',
    });
  }

  function formatRelativeTime(isoText: string): string {
    const time = parseISO(isoText);
    const isWithinLastMinute = Date.now() - time.getTime() < 60_000;
    return isWithinLastMinute
      ? justNow
      : formatDistanceToNowStrict(time, { locale, addSuffix: true });
  }

  return {
    ...settings,
    lengthSymbol,
    angleSymbol,
    formatNumber,
    formatInputNumber: (value, maxDecimalCount = 3) =>
      value === null
        ? ''
        : String(Number(value.toFixed(maxDecimalCount))).replace('.', decimalMark),
    describeLength,
    describeAccuracy,
    describeArea,
    formatLength: (lengthM, decimalCount) => joinQuantity(describeLength(lengthM, decimalCount)),
    formatAccuracy: (accuracyM) => joinQuantity(describeAccuracy(accuracyM)),
    formatArea: (areaM2) => joinQuantity(describeArea(areaM2)),
    formatAngle,
    formatBytes,
    formatDate: (isoText) => format(parseISO(isoText), 'PP', { locale }),
    formatDateTime: (isoText) => format(parseISO(isoText), 'PPp', { locale }),
    formatRelativeTime,
  };
}
