import { readSetAside } from '../../repositories/setAside';
import { shareFiles } from '../../services/sharing/share';
import type { Thunk } from '../state';
import { toastShown } from '../ui/slice';

export const exportSetAside = (): Thunk<Promise<void>> => async dispatch => {
  try {
    const content = JSON.stringify(await readSetAside(), null, 2);
    await shareFiles([
      {
        name: 'set-aside.json',
        type: 'application/json',
        content,
        encoding: 'utf8',
      },
    ]);
  } catch {
    dispatch(toastShown('The records could not be shared'));
  }
};
