import { KeyGrid } from '../../../components/keypad/KeyGrid';
import { TextScaleLimit } from '../../../components/text/TextScaleLimit';
import { functionKeys } from '../../../core/formula/functions';
import type { Key } from '../../../core/keypad/keys';
import { useTheme } from '../../../theme/theme';

const KEYS: Key[] = [...functionKeys('bills'), ';'];
const ONE_ROW = [KEYS];
const TWO_ROWS = [KEYS.slice(0, KEYS.length / 2), KEYS.slice(KEYS.length / 2)];

/** Their names fill the keys, and cannot grow. */
export function FunctionKeys({ onKey }: { onKey(key: Key): void }) {
  const { landscape, tablet } = useTheme();
  return (
    <TextScaleLimit max={1}>
      <KeyGrid
        rows={landscape && !tablet ? TWO_ROWS : ONE_ROW}
        look="function"
        onKey={onKey}
      />
    </TextScaleLimit>
  );
}
