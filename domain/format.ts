import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { tr } from 'date-fns/locale/tr';
import type { Language } from '@/locales/strings';
import type { Day, Instant } from './day';
import { moneyText, type Minor } from './money';
import { quantityText, type Milli, type Unit } from './quantity';

export interface FormatSettings {
  language: Language;
  currency: string;
  timeZone: string;
}

const DAY_PATTERNS = {
  short: 'd MMM',
  medium: 'd MMM yyyy',
  weekday: 'EEEE',
  month: 'LLL yyyy',
} as const;

/** An ISO timestamp or an instant. */
type Moment = string | Instant;

/** Figures and times as people read them. Times are in the business's zone, whatever the device's. */
export interface Format extends FormatSettings {
  currencySign: string;
  money: (amount: Minor) => string;
  /** With a plus before an amount above zero. */
  signedMoney: (amount: Minor) => string;
  /** "3" or "0.750 kg". Leave the unit out for the bare number. */
  quantity: (quantity: Milli, unit?: Unit) => string;
  signedQuantity: (quantity: Milli, unit?: Unit) => string;
  count: (count: number) => string;
  /** 12.5 is "12.5%", or "%12,5" in Turkish. */
  percent: (percent: number) => string;
  time: (at: Moment) => string;
  date: (at: Moment) => string;
  dateTime: (at: Moment) => string;
  day: (day: Day, style?: keyof typeof DAY_PATTERNS | 'long') => string;
}

const CONVENTIONS = {
  en: { thousands: ',', decimal: '.', locale: enUS, longDay: 'EEEE, d MMMM yyyy' },
  tr: { thousands: '.', decimal: ',', locale: tr, longDay: 'd MMMM yyyy EEEE' },
};
const CURRENCY_SIGNS: Record<string, string> = { TRY: '₺', USD: '$', EUR: '€', GBP: '£', AZN: '₼', INR: '₹' };
const UNIT_SUFFIXES: Record<Unit, string> = { piece: '', kg: '\u00a0kg', litre: '\u00a0L' };

const minus = (value: number): string => (value < 0 ? '−' : '');
const plus = (value: number): string => (value > 0 ? '+' : '');

export function createFormat(settings: FormatSettings): Format {
  const { language, currency, timeZone } = settings;
  const { thousands, decimal, locale, longDay } = CONVENTIONS[language];
  const prefix = CURRENCY_SIGNS[currency] ?? `${currency}\u00a0`;

  const marked = (digits: string) => {
    const [whole = '', fraction] = digits.split('.');
    return whole.replace(/\B(?=(\d{3})+$)/g, thousands) + (fraction ? decimal + fraction : '');
  };
  const money = (amount: Minor) => minus(amount) + prefix + marked(moneyText(Math.abs(amount)));
  const quantity = (value: Milli, unit: Unit = 'piece') =>
    minus(value) + marked(quantityText(Math.abs(value))) + UNIT_SUFFIXES[unit];
  const inZone = (at: Moment, pattern: string, zone = timeZone) =>
    format(new TZDate(new Date(at), zone), pattern, { locale });

  return {
    ...settings,
    currencySign: prefix.trim(),
    money,
    signedMoney: (amount) => plus(amount) + money(amount),
    quantity,
    signedQuantity: (value, unit) => plus(value) + quantity(value, unit),
    count: (count) => minus(count) + marked(String(Math.abs(count))),
    percent: (percent) => {
      const digits = marked(String(Math.round(Math.abs(percent) * 100) / 100));
      return minus(percent) + (language === 'tr' ? `%${digits}` : `${digits}%`);
    },
    time: (at) => inZone(at, 'HH:mm'),
    date: (at) => inZone(at, DAY_PATTERNS.medium),
    dateTime: (at) => inZone(at, `${DAY_PATTERNS.medium} HH:mm`),
    day: (day, style = 'medium') => inZone(day, style === 'long' ? longDay : DAY_PATTERNS[style], 'UTC'),
  };
}
