import { memo } from 'react';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { TextButton } from '../../../components/buttons/TextButton';
import { ThemedText } from '../../../components/text/ThemedText';
import { useAppDispatch } from '../../../hooks/useStore';
import { addLine, addSumLine } from '../../../store/editor/actions';
import { useStyles } from '../styles/Editor.styles';

export const AddButtons = memo(({ id }: { id: string }) => {
  const dispatch = useAppDispatch();
  return (
    <>
      <ButtonRow>
        <TextButton
          look="quiet"
          label="+ Add line"
          name="Add line"
          onPress={() => dispatch(addLine(id))}
        />
        <TextButton
          look="quiet"
          label="Sum lines above"
          onPress={() => dispatch(addSumLine(id))}
        />
      </ButtonRow>
      <ThemedText variant="caption" tone="muted" style={useStyles().centred}>
        While editing a formula, tap a line to use its result.
      </ThemedText>
    </>
  );
});
