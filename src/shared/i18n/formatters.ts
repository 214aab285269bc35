import { createRequiredContext } from '../createRequiredContext';

/** An RFC 3339 string, or milliseconds since the Unix epoch. */
type Time = string | number;

/** Money, numbers and times in one locale and the phone's time zone. Examples are en-GB. */
export interface Formatters {
  /** €9.00 */
  formatMoney(cents: number): string;
  /** €2,400,000, with cents only where there are some. */
  formatRoundMoney(cents: number): string;
  /** 198,311 */
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** 14:00 */
  formatTime(time: Time): string;
  /** Sat 14:00 */
  formatWeekdayTime(time: Time): string;
  /** Saturday 16 January */
  formatLongDate(time: Time): string;
  /** Sat 16 Jan */
  formatShortDate(time: Time): string;
  /** Jan 2027 */
  formatMonth(time: Time): string;
  /** 14:00 on the day of `nowMs`, otherwise 16 Jan, 14:00. */
  formatMoment(time: Time, nowMs: number): string;
}

/** Intl formats are slow to construct on Hermes, so each is built on first use and kept. */
function createLazily<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

export function createFormatters(locale: string): Formatters {
  function createTimeFormatter(options: Intl.DateTimeFormatOptions): (time: Time) => string {
    const getFormat = createLazily(() => new Intl.DateTimeFormat(locale, options));
    return (time) => getFormat().format(new Date(time));
  }

  function createMoneyFormatter(fractionDigits: number): (cents: number) => string {
    const getFormat = createLazily(
      () =>
        new Intl.NumberFormat(locale, {
          style: 'currency',
          currency: 'EUR',
          minimumFractionDigits: fractionDigits,
          maximumFractionDigits: fractionDigits,
        }),
    );
    return (cents) => getFormat().format(cents / 100);
  }

  const numberFormats: Intl.NumberFormat[] = [];
  const formatMoney = createMoneyFormatter(2);
  const formatWholeEuros = createMoneyFormatter(0);
  const formatTime = createTimeFormatter({ hour: 'numeric', minute: '2-digit' });
  const formatWeekday = createTimeFormatter({ weekday: 'short' });
  const formatDayMonth = createTimeFormatter({ day: 'numeric', month: 'short' });
  const formatFullDay = createTimeFormatter({ weekday: 'long', day: 'numeric', month: 'long' });

  return {
    formatMoney,
    formatRoundMoney: (cents) => (cents % 100 === 0 ? formatWholeEuros(cents) : formatMoney(cents)),
    formatNumber(value, maximumFractionDigits = 0) {
      const format = (numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat(locale, {
        maximumFractionDigits,
      }));
      return format.format(value);
    },
    formatTime,
    formatWeekdayTime: (time) => `${formatWeekday(time)} ${formatTime(time)}`,
    formatLongDate(time) {
      const text = formatFullDay(time);
      return text.charAt(0).toUpperCase() + text.slice(1);
    },
    formatShortDate: (time) => `${formatWeekday(time)} ${formatDayMonth(time)}`,
    formatMonth: createTimeFormatter({ month: 'short', year: 'numeric' }),
    formatMoment: (time, nowMs) =>
      new Date(time).toDateString() === new Date(nowMs).toDateString()
        ? formatTime(time)
        : `${formatDayMonth(time)}, ${formatTime(time)}`,
  };
}

export const [FormattersContext, useFormatters] =
  createRequiredContext<Formatters>('FormattersContext');
