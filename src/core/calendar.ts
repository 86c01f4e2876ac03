const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The local calendar day of a moment, as YYYY-MM-DD. */
export function localDay(moment: Date | string): string {
  const date = new Date(moment);
  const month = twoDigits(date.getMonth() + 1);
  return `${date.getFullYear()}-${month}-${twoDigits(date.getDate())}`;
}

/** Noon is inside its day whatever daylight saving does. */
export const noonOf = (day: string): Date => new Date(`${day}T12:00:00`);

/** "6 Jul 2026". It works on the text, so no time zone can shift it. */
export function formatDay(day: string): string {
  const [year, month, date] = day.split('-').map(Number);
  return `${date} ${MONTHS[(month ?? 1) - 1]} ${year}`;
}

export function nameDay(day: string, today: string): string {
  if (day === today) {
    return 'Today';
  }
  const yesterday = noonOf(today);
  yesterday.setDate(yesterday.getDate() - 1);
  return day === localDay(yesterday) ? 'Yesterday' : formatDay(day);
}
