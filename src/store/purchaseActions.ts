import type { ProductId } from '../core/products';
import { counted } from '../core/words';
import { billing } from '../services/billing';
import { billingBusy, entitled } from './purchasesSlice';
import { ratesDemanded } from './ratesSlice';
import { selectOwns } from './selectors';
import type { Thunk } from './state';
import { toasted } from './uiSlice';

/** One call to billing at a time. `deal` answers with what to tell the user. */
const withBilling =
  (deal: () => Promise<string>, failure: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (!getState().purchases.busy) {
      dispatch(billingBusy(true));
      dispatch(toasted(await deal().catch(() => failure)));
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
      dispatch(entitled([...getState().purchases.owned, product]));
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
      dispatch(entitled(owned));
      dispatch(ratesDemanded());
      return owned.length > 0
        ? `Restored ${counted(owned.length, 'purchase')}`
        : 'No purchases to restore';
    }, 'Restore failed. Nothing changed.'),
  );
