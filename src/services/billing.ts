import type { ProductId } from '../core/products';

export interface Product {
  id: ProductId;
  title: string;
  price: string;
}

/** The app stores' billing. Every call rejects if the store refuses. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(id: ProductId): Promise<'purchased' | 'cancelled'>;
  /** Asks the store afresh, and answers with the ids that are owned. */
  restore(): Promise<string[]>;
  owned(): Promise<string[]>;
}
