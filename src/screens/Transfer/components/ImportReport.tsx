import { useNavigation } from '@react-navigation/native';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { TextButton } from '../../../components/buttons/TextButton';
import { FREE_REPLAYS } from '../../../core/library/saving';
import { titleOf } from '../../../core/replay/model';
import { counted } from '../../../core/text';
import type { Imported } from '../../../store/replays/transfer';
import { importSummary, nameList, shortList } from '../wording';
import { Report } from './Report';

export function ImportReport({ outcome }: { outcome: Imported }) {
  const navigation = useNavigation();
  const { left, faults } = outcome;
  return (
    <>
      <Report {...importSummary(outcome)} />
      {left.length > 0 && (
        <>
          <Report
            warning
            title={`${counted(left.length, 'Replay')} left out`}
            message={`The free app saves ${FREE_REPLAYS}. Restore or buy Replay Pro to bring in ${nameList(
              left.map(titleOf),
            )}.`}
          />
          <ButtonRow>
            <TextButton
              label="Open the Store"
              onPress={() =>
                navigation.navigate('Store', { product: 'replay_pro' })
              }
            />
          </ButtonRow>
        </>
      )}
      {faults.length > 0 && (
        <Report
          warning
          title="Not everything came in"
          message={shortList(faults, '\n')}
        />
      )}
    </>
  );
}
