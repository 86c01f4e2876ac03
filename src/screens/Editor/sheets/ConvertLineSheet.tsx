import { ChoiceList } from '../../../components/fields/ChoiceList';
import { EmptyMessage } from '../../../components/messages/EmptyMessage';
import { Sheet } from '../../../components/overlays/Sheet';
import { currencyChoice } from '../../../core/convert/currencyNames';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { convertReplayLine } from '../../../store/converter/actions';
import type { LineProps } from '../props';

/** Chooses the currency that a line's amount was paid in. */
export function ConvertLineSheet({
  replay,
  line,
  onClose,
}: LineProps & { onClose(): void }) {
  const dispatch = useAppDispatch();
  const rates = useAppSelector(state => state.rates.set?.rates);
  const recent = useAppSelector(state => state.settings.recentChoices);
  const to = replay.currency?.code;

  function body() {
    if (!to) {
      return (
        <EmptyMessage
          icon="swap-horizontal"
          title="This Replay has no currency."
          advice="Choose one above the lines, to convert into it."
        />
      );
    }
    if (!rates?.[to]) {
      return (
        <EmptyMessage
          icon="swap-horizontal"
          title={rates ? `The ECB has no rate for ${to}.` : 'No rates yet.'}
          advice={
            rates
              ? 'Multiply the amount by your own rate.'
              : 'They come as soon as there is a connection.'
          }
        />
      );
    }
    return (
      <ChoiceList
        choices={Object.keys(rates)
          .filter(code => code !== to)
          .sort()
          .map(currencyChoice)}
        recent={recent}
        onChoose={from => {
          onClose();
          dispatch(convertReplayLine(replay.id, line.id, from));
        }}
      />
    );
  }

  return (
    <Sheet
      flush
      tall={!!to && !!rates?.[to]}
      title="Convert from"
      onClose={onClose}
    >
      {body()}
    </Sheet>
  );
}
