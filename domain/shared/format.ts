import nb from 'dayjs/locale/nb.js';
import { addDays, dayOf, isRepeatedHour, isSummerTime, norwegianClock } from './time';
import type { Language } from './language';

/** Days and times are Norwegian, whatever the device's zone. */
export interface Format {
  /** "265 kr" or "NOK 265", with øre only when there are any. */
  money(ore: number): string;
  /** "4,8" or "4.8". */
  number(value: number, decimals?: number): string;
  distance(metres: number): string;
  /** At least "1 min". */
  duration(seconds: number): string;
  /** "14:30". The two hours that read alike in autumn are told apart. */
  time(instant: number): string;
  /** "Today", "Tomorrow", "Yesterday" or "Fri 8 Jan", with the year if it is another. */
  day(instant: number, now: number): string;
  dayTime(instant: number, now: number): string;
  /** "8 Jan 2027". */
  date(instant: number): string;
  dateTime(instant: number): string;
}

const CONVENTIONS = {
  en: { locale: 'en', group: ',', point: '.', day: 'ddd D MMM', date: 'D MMM YYYY' },
  nb: { locale: nb, group: '\u00A0', point: ',', day: 'dddd D. MMM', date: 'D. MMM YYYY' },
};

const WORDS = {
  en: {
    hours: 'h',
    summer: 'summer time',
    winter: 'winter time',
    yesterday: 'Yesterday',
    today: 'Today',
    tomorrow: 'Tomorrow',
  },
  nb: {
    hours: 't',
    summer: 'sommertid',
    winter: 'vintertid',
    yesterday: 'I går',
    today: 'I dag',
    tomorrow: 'I morgen',
  },
};

const NEAR_DAYS = [
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
] as const;

function createFormat(language: Language): Format {
  const words = WORDS[language];
  const convention = CONVENTIONS[language];
  const clock = (instant: number, pattern: string): string =>
    norwegianClock(instant).locale(convention.locale).format(pattern);

  const format: Format = {
    number: (value, decimals = 0) =>
      value
        .toFixed(decimals)
        .replace('.', convention.point)
        .replace(/\B(?=(\d{3})+\b)/g, convention.group),
    money(ore) {
      const amount = format.number(Math.abs(ore) / 100, ore % 100 === 0 ? 0 : 2);
      return (ore < 0 ? '−' : '') + (language === 'nb' ? `${amount} kr` : `NOK ${amount}`);
    },
    distance(metres) {
      if (metres < 995) return `${Math.round(metres / 10) * 10} m`;
      return `${format.number(metres / 1000, metres < 99_950 ? 1 : 0)} km`;
    },
    duration(seconds) {
      const total = Math.max(Math.round(seconds / 60), 1);
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      return [hours > 0 && `${hours} ${words.hours}`, minutes > 0 && `${minutes} min`]
        .filter(Boolean)
        .join(' ');
    },
    time(instant) {
      const time = clock(instant, 'HH:mm');
      if (!isRepeatedHour(instant)) return time;
      return `${time} ${isSummerTime(instant) ? words.summer : words.winter}`;
    },
    day(instant, now) {
      const near = NEAR_DAYS.find(([days]) => addDays(dayOf(now), days) === dayOf(instant));
      if (near) return words[near[1]];
      if (norwegianClock(instant).year() !== norwegianClock(now).year())
        return format.date(instant);
      return clock(instant, convention.day).replace(/^./, letter => letter.toUpperCase());
    },
    dayTime: (instant, now) => `${format.day(instant, now)}, ${format.time(instant)}`,
    date: instant => clock(instant, convention.date),
    dateTime: instant => `${format.date(instant)}, ${format.time(instant)}`,
  };
  return format;
}

export const formats: Record<Language, Format> = { en: createFormat('en'), nb: createFormat('nb') };
