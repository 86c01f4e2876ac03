import { deviceNumberStyle } from '../../core/amount/style';

export const numberStyle = deviceNumberStyle();

const clock = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
});

export const formatTime = (moment: string): string =>
  clock.format(new Date(moment));
