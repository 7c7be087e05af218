import { format as formatDate } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import type { UnitSystem, Weight } from '@/api/schema.gen';
import { toLocalInstant, type CalendarDate } from '@/domain/calendar';
import { capitalize, type Language, type LocalizedText } from '@/domain/localizedText';
import { convertWeight, getMetersPerDistanceUnit, getWeightUnit, type WeightUnit } from '@/domain/units';

const DATE_LOCALES = { en: enGB, es };
const DATE_PATTERNS = {
  /** Thursday 11 February */
  full: { en: 'EEEE d MMMM', es: "EEEE d 'de' MMMM" },
  /** 11 February */
  long: { en: 'd MMMM', es: "d 'de' MMMM" },
  /** 11 February 2027 */
  longWithYear: { en: 'd MMMM yyyy', es: "d 'de' MMMM 'de' yyyy" },
  /** Thu 11 Feb */
  medium: { en: 'EEE d MMM', es: 'EEE d MMM' },
  /** 11 Feb */
  short: { en: 'd MMM', es: 'd MMM' },
  monthYear: { en: 'MMMM yyyy', es: "MMMM 'de' yyyy" },
  weekday: { en: 'EEEE', es: 'EEEE' },
  weekdayShort: { en: 'EEE', es: 'EEE' },
  weekdayInitial: { en: 'EEEEE', es: 'EEEEE' },
  day: { en: 'd', es: 'd' },
};
type DateStyle = keyof typeof DATE_PATTERNS;

// Keeps a number and its unit on one line.
const NO_BREAK_SPACE = '\u00a0';

export { capitalize };

/** Turns values into text in one language and unit system. Each method is named after what it formats. */
export class Formatter {
  readonly weightUnit: WeightUnit;
  readonly distanceUnit: 'km' | 'mi';
  private readonly numberFormats = new Map<number, Intl.NumberFormat>();

  constructor(
    readonly language: Language,
    readonly units: UnitSystem,
  ) {
    this.weightUnit = getWeightUnit(units);
    this.distanceUnit = units === 'metric' ? 'km' : 'mi';
  }

  text(text: LocalizedText): string {
    return text[this.language];
  }

  /** 1,240 or 61.5 */
  number(value: number, maximumFractionDigits = 0): string {
    let numberFormat = this.numberFormats.get(maximumFractionDigits);
    if (!numberFormat) {
      numberFormat = new Intl.NumberFormat(this.language, { maximumFractionDigits });
      this.numberFormats.set(maximumFractionDigits, numberFormat);
    }
    return numberFormat.format(value);
  }

  /** The initial text of a numeric field: no grouping, so that `parseDecimal` returns the same value. */
  inputNumber(value: number): string {
    return this.language === 'es' ? String(value).replace('.', ',') : String(value);
  }

  /** 150 g */
  quantity(value: number, unit: string, maximumFractionDigits = 0): string {
    return `${this.number(value, maximumFractionDigits)}${NO_BREAK_SPACE}${unit}`;
  }

  /** 61.5 kg, in the user's unit */
  weight(weight: Weight, maximumFractionDigits = 2): string {
    return this.quantity(convertWeight(weight, this.weightUnit).value, this.weightUnit, maximumFractionDigits);
  }

  /** 21.1 km */
  distance(meters: number, maximumFractionDigits = 1): string {
    return this.quantity(meters / getMetersPerDistanceUnit(this.units), this.distanceUnit, maximumFractionDigits);
  }

  /** 5:30 /km */
  pace(secondsPerKilometer: number): string {
    const seconds = (secondsPerKilometer * getMetersPerDistanceUnit(this.units)) / 1000;
    return `${this.clock(seconds)}${NO_BREAK_SPACE}/${this.distanceUnit}`;
  }

  /** 55 min or 7 h 20 min */
  minutes(totalMinutes: number): string {
    const hours = Math.floor(Math.round(totalMinutes) / 60);
    const minutes = Math.round(totalMinutes) % 60;
    if (hours === 0) return this.quantity(minutes, 'min');
    return minutes === 0 ? this.quantity(hours, 'h') : `${this.quantity(hours, 'h')} ${this.quantity(minutes, 'min')}`;
  }

  /** 1:24 or 1:45:30 */
  clock(totalSeconds: number): string {
    const seconds = Math.round(totalSeconds);
    const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
    return parts
      .slice(parts[0] === 0 ? 1 : 0)
      .map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0'))
      .join(':');
  }

  /** A date that stands alone or opens a sentence. */
  date(date: CalendarDate, style: DateStyle): string {
    return capitalize(this.inlineDate(date, style));
  }

  /** A date inside a sentence, where Spanish keeps it in lowercase. */
  inlineDate(date: CalendarDate, style: DateStyle): string {
    return formatDate(toLocalInstant(date), DATE_PATTERNS[style][this.language], {
      locale: DATE_LOCALES[this.language],
    });
  }

  /** 15–21 February, or 29 Mar – 4 Apr */
  dateRange(startDate: CalendarDate, endDate: CalendarDate): string {
    return startDate.slice(0, 7) === endDate.slice(0, 7)
      ? `${this.date(startDate, 'day')}–${this.date(endDate, 'long')}`
      : `${this.date(startDate, 'short')} – ${this.date(endDate, 'short')}`;
  }

  /** 19:42, from an ISO timestamp, in the phone's zone */
  time(timestamp: string): string {
    return formatDate(new Date(timestamp), 'H:mm');
  }

  /** A, B and C */
  list(items: readonly string[]): string {
    const lastItem = items.at(-1) ?? '';
    if (items.length < 2) return lastItem;
    const spanishConjunction = /^h?i(?!e)/i.test(lastItem) ? 'e' : 'y';
    return `${items.slice(0, -1).join(', ')} ${this.language === 'es' ? spanishConjunction : 'and'} ${lastItem}`;
  }
}
