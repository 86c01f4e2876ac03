import { convertLine } from '../../core/convert/lineConversion';
import { UNITS } from '../../core/convert/units';
import { editContent } from '../editor/actions';
import { editingEnded } from '../editor/slice';
import { settingsChanged } from '../settings/slice';
import type { Thunk } from '../state';
import { toastShown } from '../ui/slice';
import { ratesRequested } from './ratesSlice';

const RECENT_CHOICES = 10;

/** Keeps the pair convertible: two different things of one category. */
function partnerFor(id: string, replaced: string, partner: string): string {
  const categoryOf = (unitId: string) =>
    UNITS.find(unit => unit.id === unitId)?.category;
  if (categoryOf(id) === categoryOf(partner)) {
    return id === partner ? replaced : partner;
  }
  return (
    UNITS.find(unit => unit.category === categoryOf(id) && unit.id !== id)
      ?.id ?? id
  );
}

/** Choosing for one side what the other holds swaps them. */
export const chooseSide =
  (side: 'from' | 'to', id: string): Thunk =>
  (dispatch, getState) => {
    const { converterTab, lastConversion, recentChoices } = getState().settings;
    const { from, to } = lastConversion[converterTab];
    const pair =
      side === 'from'
        ? { from: id, to: partnerFor(id, from, to) }
        : { from: partnerFor(id, to, from), to: id };
    dispatch(
      settingsChanged({
        lastConversion: { ...lastConversion, [converterTab]: pair },
        recentChoices: [...new Set([id, ...recentChoices])].slice(
          0,
          RECENT_CHOICES,
        ),
      }),
    );
  };

export const retryRates = (): Thunk => (dispatch, getState) => {
  dispatch(ratesRequested());
  if (!getState().rates.online) {
    dispatch(
      toastShown('No connection. The rates come as soon as there is one.'),
    );
  }
};

/** Converts a Replay's line from another currency, at the saved rates. */
export const convertReplayLine =
  (id: string, lineId: string, from: string): Thunk =>
  (dispatch, getState) => {
    const { set } = getState().rates;
    dispatch(editingEnded());
    dispatch(
      editContent(
        id,
        content => (set && convertLine(content, lineId, from, set)) || content,
      ),
    );
  };
