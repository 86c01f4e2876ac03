import { trigger } from 'react-native-haptic-feedback';
import { isNumberKey, type Key } from '../../core/keypad/keys';

/** These three impacts are the ones that differ on both platforms. */
export function feelKey(key: Key | 'other'): void {
  if (key === '=') {
    trigger('impactHeavy');
  } else {
    trigger(
      key !== 'other' && isNumberKey(key) ? 'impactLight' : 'impactMedium',
    );
  }
}
