import { speakSymbol } from '../../core/display/speech';
import { FUNCTIONS } from '../../core/formula/functions';
import { isNumberKey, type Key } from '../../core/keypad/keys';
import { numberStyle } from '../../services/device/region';
import type { IconName } from '../text/Icon';

/** How a key looks, and what a screen reader calls it. */
export interface Face {
  look: 'digit' | 'operator' | 'equals' | 'function' | 'tool' | 'choice';
  label: string;
  name: string;
  icon?: IconName;
}

const SPECIAL: Partial<Record<Key, Partial<Face>>> = {
  '.': { label: numberStyle.decimal, name: 'decimal mark' },
  '=': { look: 'equals', name: 'equals' },
  '±': { name: 'change sign' },
  clear: { label: 'AC', name: 'all clear' },
  backspace: { icon: 'backspace-outline' },
  undo: { look: 'tool', icon: 'undo' },
  left: { look: 'tool', icon: 'chevron-left', name: 'move left' },
  right: { look: 'tool', icon: 'chevron-right', name: 'move right' },
  '²': { label: 'x²' },
  '^': { label: 'xʸ' },
  'e^': { label: 'eˣ', name: 'e to the power of' },
  '1/x': { name: 'reciprocal' },
};

export const faceOf = (key: Key, look?: Face['look']): Face => ({
  look: look ?? (isNumberKey(key) ? 'digit' : 'operator'),
  label: FUNCTIONS.get(key)?.key?.label ?? key,
  name: speakSymbol(key),
  ...SPECIAL[key],
});
