import { systemNumberStyle } from './numberFormat';

export const numberStyle = systemNumberStyle();

const clock = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
});

export const formatTime = (moment: string): string =>
  clock.format(new Date(moment));
