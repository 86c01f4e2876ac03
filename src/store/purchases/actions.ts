import type { ProductId } from '../../core/products';
import { counted } from '../../core/text';
import { billing } from '../../services/billing';
import { ratesDemanded } from '../converter/ratesSlice';
import type { Thunk } from '../state';
import { toastShown } from '../ui/slice';
import { selectOwns } from './selectors';
import { billingBusy, ownedChanged } from './slice';

/** One call to billing at a time. `deal` answers with what to tell the user. */
const withBilling =
  (deal: () => Promise<string>, failure: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (!getState().purchases.busy) {
      dispatch(billingBusy(true));
      dispatch(toastShown(await deal().catch(() => failure)));
      dispatch(billingBusy(false));
    }
  };

/** Whether this call unlocked the product. */
export const buy =
  (product: ProductId): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    let bought = false;
    const deal = async () => {
      if ((await billing.purchase(product)) === 'cancelled') {
        return 'Purchase cancelled. Nothing changed.';
      }
      dispatch(ownedChanged([...getState().purchases.owned, product]));
      bought = true;
      return 'Unlocked';
    };
    if (!selectOwns(getState(), product)) {
      await dispatch(
        withBilling(deal, 'The purchase was refused. Nothing changed.'),
      );
    }
    return bought;
  };

export const restorePurchases = (): Thunk<Promise<void>> => dispatch =>
  dispatch(
    withBilling(async () => {
      const owned = await billing.restore();
      dispatch(ownedChanged(owned));
      dispatch(ratesDemanded());
      return owned.length > 0
        ? `Restored ${counted(owned.length, 'purchase')}`
        : 'No purchases to restore';
    }, 'Restore failed. Nothing changed.'),
  );
