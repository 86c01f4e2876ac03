import type { ProductId } from '../../core/products';
import { counted } from '../../core/text';
import type { Product } from '../../services/billing';
import { ratesRequested } from '../converter/ratesSlice';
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
  async (dispatch, getState, { billing }) => {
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

export const restorePurchases =
  (): Thunk<Promise<void>> =>
  (dispatch, _, { billing }) =>
    dispatch(
      withBilling(async () => {
        const owned = await billing.restore();
        dispatch(ownedChanged(owned));
        dispatch(ratesRequested());
        return owned.length > 0
          ? `Restored ${counted(owned.length, 'purchase')}`
          : 'No purchases to restore';
      }, 'Restore failed. Nothing changed.'),
    );

export const loadProducts =
  (): Thunk<Promise<Product[]>> =>
  (dispatch, _, { billing }) =>
    billing.getProducts().catch(() => {
      dispatch(toastShown('The store could not be reached'));
      return [];
    });

/** Adds what billing knows and the app does not. Only Restore takes anything away. */
export const readOwned =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { billing }) => {
    const known = await billing.owned().catch(() => []);
    const { owned } = getState().purchases;
    const missing = known.filter(id => !owned.includes(id));
    if (missing.length > 0) {
      dispatch(ownedChanged([...owned, ...missing]));
    }
  };
