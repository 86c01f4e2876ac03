import { useState } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { PlainInput } from '../../../components/fields/PlainInput';
import { Icon } from '../../../components/text/Icon';
import { ThemedText } from '../../../components/text/ThemedText';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { writeLabel } from '../../../store/editor/actions';
import { selectDockLine } from '../../../store/editor/selectors';
import { inputChosen } from '../../../store/editor/slice';
import { ConvertLineSheet } from '../sheets/ConvertLineSheet';
import { LineMenu } from '../sheets/LineMenu';
import { useStyles } from '../styles/Dock.styles';
import { DockFormula } from './DockFormula';

/** A line's menu, label and formula. While `naming`, the label takes the typing. */
export function LineFields({ naming }: { naming: boolean }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState<'menu' | 'convert' | null>(null);
  const close = () => setOpen(null);
  const lineId = useAppSelector(state => selectDockLine(state)?.line.id);
  const label = useAppSelector(state => selectDockLine(state)?.line.label);
  const index = useAppSelector(state => selectDockLine(state)?.index ?? 0);
  const target = useAppSelector(state => open && selectDockLine(state));
  const name = `L${index + 1}`;
  return (
    <View style={styles.fields}>
      <Touchable
        aria-label={`More for ${name}`}
        style={styles.menu}
        onPress={() => setOpen('menu')}
      >
        <Icon name="dots-vertical" tone="accent" size="sm" />
        <ThemedText variant="captionStrong" tone="accent">
          {name}
        </ThemedText>
      </Touchable>
      <PlainInput
        key={lineId}
        autoFocus={naming}
        returnKeyType="next"
        aria-label={`Label of ${name}`}
        placeholder="Label"
        value={label}
        style={[styles.label, naming && styles.active]}
        onFocus={() => dispatch(inputChosen('label'))}
        onChangeText={text => dispatch(writeLabel(text))}
        onSubmitEditing={() => dispatch(inputChosen('keypad'))}
      />
      <DockFormula name={name} />
      {target && open === 'menu' && (
        <LineMenu
          {...target}
          onConvert={() => setOpen('convert')}
          onClose={close}
        />
      )}
      {target && open === 'convert' && (
        <ConvertLineSheet {...target} onClose={close} />
      )}
    </View>
  );
}
