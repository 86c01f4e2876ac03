import { useCallback } from 'react';
import type { FormulaFieldProps } from '../../../components/keypad/FormulaField';
import { entryOf } from '../../../core/keypad/entry';
import type { Input } from '../../../core/keypad/keys';
import type { Content } from '../../../core/replay/model';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { pressFormulaKey, writeFormula } from '../../../store/editor/actions';
import { selectEditedLine } from '../../../store/editor/selectors';

/** The line in the dock, and what its formula's field and keys need. */
export function useEditedLine({ lines }: Content) {
  const dispatch = useAppDispatch();
  const edited = useAppSelector(selectEditedLine);
  const onInput = useCallback(
    (input: Input) => dispatch(pressFormulaKey(input)),
    [dispatch],
  );
  const index = lines.findIndex(({ id }) => id === edited?.lineId);
  const field: FormulaFieldProps = {
    name: `L${index + 1}`,
    entry: edited?.entry ?? entryOf(''),
    asText: edited?.input === 'text',
    onInput,
    onRewrite: (entry, asText) => dispatch(writeFormula(entry, asText)),
  };
  return { line: lines[index], index, field, input: edited?.input };
}
