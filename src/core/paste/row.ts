/** One row of a pasted list. */
export interface Row {
  /** As it was pasted, for the list of what was skipped. */
  text: string;
  label: string;
  /** Null if the row holds no amount. */
  formula: string | null;
  /** Its number has neither cents nor a currency, so it may be a table's or a street's. */
  isPlainNumber?: boolean;
}

export const skippedRow = (text: string): Row => ({
  text,
  label: '',
  formula: null,
});
