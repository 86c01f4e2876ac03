import { ButtonRow } from '../../components/buttons/ButtonRow';
import { TextButton } from '../../components/buttons/TextButton';
import { Panel } from '../../components/layout/Panel';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { EmptyMessage } from '../../components/messages/EmptyMessage';
import { ThemedText } from '../../components/text/ThemedText';
import { counted } from '../../core/text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { exportReplays, type Exported } from '../../store/replays/transfer';
import { ProgressPanel } from './components/ProgressPanel';
import { Report } from './components/Report';
import { useTransfer } from './useTransfer';
import { nameList } from './wording';

const ABOUT = [
  'They go into one text file of links, with their dates and the versions that you shared, so that replies still apply on the new phone.',
  'Anyone with the file can read them. The tape, memories and settings are not in it, and purchases come back with Restore in the Store.',
];

export function ExportScreen({ navigation }: ScreenProps<'Export'>) {
  const dispatch = useAppDispatch();
  const library = useAppSelector(state => state.replays);
  const { progress, outcome, refusal, run } = useTransfer<Exported>();
  const contents = [
    [Object.keys(library.saved).length, 'saved Replay'] as const,
    [Object.keys(library.drafts).length, 'draft'] as const,
  ]
    .flatMap(([count, noun]) => (count > 0 ? counted(count, noun) : []))
    .join(' and ');

  return (
    <ScreenFrame
      title="Export Replays"
      onBack={navigation.goBack}
      footer={
        contents && (
          <ButtonRow>
            <TextButton
              label="Export"
              disabled={!!progress}
              onPress={() =>
                run(onProgress => dispatch(exportReplays(onProgress)))
              }
            />
          </ButtonRow>
        )
      }
    >
      {/* Each step starts from the top, where its report is. */}
      <ScrollPage key={String(!progress)} tabIndex={0}>
        {progress && <ProgressPanel label="Exporting" {...progress} />}
        {refusal && <Report warning message={refusal} />}
        {outcome && outcome.tooBig.length > 0 && (
          <Report
            warning
            title="Left out"
            message={`Too big for a link: ${nameList(
              outcome.tooBig,
            )}. Shorten the formulas and export again.`}
          />
        )}
        {outcome && (
          <Report
            title={outcome.fileName}
            message="Once it is on the new phone, open Settings there, then Import Replays."
          />
        )}
        {contents ? (
          <Panel padded>
            <ThemedText variant="strong">{contents}</ThemedText>
            {ABOUT.map(paragraph => (
              <ThemedText key={paragraph} variant="small">
                {paragraph}
              </ThemedText>
            ))}
          </Panel>
        ) : (
          <EmptyMessage
            icon="link-box-variant-outline"
            title="No Replays to export."
            advice="Make one under Replays, or SEND a split bill."
          />
        )}
      </ScrollPage>
    </ScreenFrame>
  );
}
