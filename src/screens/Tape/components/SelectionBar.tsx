import { useState } from 'react';
import { ButtonRow, TextButton } from '../../../components/Buttons';
import { Spread } from '../../../components/Row';
import { Txt } from '../../../components/Txt';
import { localize } from '../../../core/amount/style';
import { sumOf, type TapeEntry } from '../../../core/tape/tape';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { numberStyle } from '../../../services/region';
import { useTapeActions } from '../useTapeActions';

export function SelectionBar({
  selection,
  onDone,
}: {
  selection: TapeEntry[];
  onDone(): void;
}) {
  const { reuse, replay } = useTapeActions();
  const [summed, setSummed] = useState(false);
  const sum = summed ? sumOf(selection.map(entry => entry.result)) : null;
  const shown = sum && (sum.ok ? localize(sum.text, numberStyle) : sum.cause);
  useAnnouncement(shown && `Subtotal ${shown}`);

  function use() {
    if (sum?.ok) {
      reuse({ useResult: sum.text });
      onDone();
    }
  }

  return (
    <>
      <Spread>
        <Txt variant="overline" tone="muted">
          {sum
            ? `Subtotal of ${selection.length}`
            : `${selection.length} selected`}
        </Txt>
        <Txt testID="subtotal" variant="bigFigure">
          {shown}
        </Txt>
      </Spread>
      <ButtonRow>
        <TextButton
          look="outlined"
          label="REPLAY"
          onPress={async () => (await replay(selection)) && onDone()}
        />
        <TextButton
          label={sum ? 'Use' : 'Subtotal'}
          disabled={sum?.ok === false}
          onPress={sum ? use : () => setSummed(true)}
        />
      </ButtonRow>
    </>
  );
}
