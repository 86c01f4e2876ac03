import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { Amount } from '../../../components/bill/Amount';
import { useAppSelector } from '../../../hooks/useStore';
import {
  selectRow,
  type Row,
  type RowId,
} from '../../../store/editor/rowSelectors';

function amountOf({ shown: { result, failed, isSum }, change }: Row) {
  const variant = isSum ? 'figure' : 'amount';
  return {
    children: result,
    was: change?.oldResult,
    variant: failed ? 'smallStrong' : variant,
    tone: failed ? 'error' : 'text',
  } as const;
}

export const LineResult = memo((id: RowId) => {
  const amount = useAppSelector(state => {
    const row = selectRow(state, id);
    return row && amountOf(row);
  }, shallowEqual);
  return amount && <Amount testID="line-result" {...amount} />;
});
