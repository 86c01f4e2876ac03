export interface Palette {
  dark: boolean;
  ground: string;
  surface: string;
  border: string;
  text: string;
  muted: string;
  /** Marks that are not text: outlines, lights, the caret. */
  mark: string;
  accent: string;
  onAccent: string;
  tint: string;
  error: string;
  success: string;
  changed: string;
  changedGround: string;
  lcd: string;
  lcdInk: string;
  lcdMuted: string;
}

const lightStatus = {
  dark: false,
  onAccent: '#ffffff',
  error: '#b91c1c',
  success: '#047857',
  changed: '#92400e',
  changedGround: '#fef3c7',
};

const darkStatus = {
  dark: true,
  error: '#fca5a5',
  success: '#6ee7b7',
  changed: '#fcd34d',
  changedGround: '#3a2c0c',
};

export const indigo: Palette = {
  ...lightStatus,
  ground: '#f9fafb',
  surface: '#ffffff',
  border: '#e5e7eb',
  text: '#111827',
  muted: '#626977',
  mark: '#6366f1',
  accent: '#4f46e5',
  tint: '#eef2ff',
  lcd: '#eaedfa',
  lcdInk: '#111827',
  lcdMuted: '#4b5563',
};

export const midnight: Palette = {
  ...darkStatus,
  ground: '#0b1020',
  surface: '#161c30',
  border: '#2b3350',
  text: '#f1f3fb',
  muted: '#a3abc4',
  mark: '#818cf8',
  accent: '#a5b4fc',
  onAccent: '#11153a',
  tint: '#232a52',
  lcd: '#10173a',
  lcdInk: '#dfe4ff',
  lcdMuted: '#a3abc4',
};

export const amber: Palette = {
  ...darkStatus,
  ground: '#141210',
  surface: '#211d19',
  border: '#3a332b',
  text: '#f7f1e8',
  muted: '#b8ab99',
  mark: '#f59e0b',
  accent: '#fbbf24',
  onAccent: '#241800',
  tint: '#382a12',
  lcd: '#0a0806',
  lcdInk: '#ffb833',
  lcdMuted: '#c9a468',
};

export const phosphor: Palette = {
  ...darkStatus,
  ground: '#000000',
  surface: '#0f1512',
  border: '#24332b',
  text: '#ecfdf3',
  muted: '#98b3a4',
  mark: '#22c55e',
  accent: '#4ade80',
  onAccent: '#03210f',
  tint: '#11301e',
  lcd: '#03130a',
  lcdInk: '#5cf59a',
  lcdMuted: '#86c7a0',
};

export const desk: Palette = {
  ...lightStatus,
  ground: '#f2efe6',
  surface: '#fffdf7',
  border: '#dad4c3',
  text: '#26241d',
  muted: '#615c4c',
  mark: '#6b7f3a',
  accent: '#465a1b',
  tint: '#e6ebd2',
  lcd: '#d8e0c2',
  lcdInk: '#1b2212',
  lcdMuted: '#434d31',
};

export const lagoon: Palette = {
  ...lightStatus,
  ground: '#f2fafa',
  surface: '#ffffff',
  border: '#d2e7e8',
  text: '#0c2a2e',
  muted: '#4c696d',
  mark: '#0d9488',
  accent: '#0b6b66',
  tint: '#dcf5f2',
  lcd: '#d9f0ee',
  lcdInk: '#06302e',
  lcdMuted: '#365b5b',
};

export const rose: Palette = {
  ...lightStatus,
  ground: '#fdf7f8',
  surface: '#ffffff',
  border: '#f0dde2',
  text: '#2b1219',
  muted: '#775b63',
  mark: '#db2777',
  accent: '#ad1457',
  tint: '#fde9f1',
  lcd: '#fae6ec',
  lcdInk: '#3b0a1e',
  lcdMuted: '#694551',
};
