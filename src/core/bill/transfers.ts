/** Between two places in a list of balances. */
interface Transfer {
  from: number;
  to: number;
  units: bigint;
}

/**
 * Settles balances that add up to 0. Those that cancel are paired first; then
 * the debtors, in order, pay the creditors, in order.
 */
export function transfersOf(balances: bigint[]): Transfer[] {
  const left = [...balances];
  const transfers: Transfer[] = [];
  for (const pairsOnly of [true, false]) {
    left.forEach((_debt, from) =>
      left.forEach((credit, to) => {
        const debt = -left[from]!;
        if (debt > 0n && credit > 0n && (debt === credit || !pairsOnly)) {
          const units = debt < credit ? debt : credit;
          left[from]! += units;
          left[to]! -= units;
          transfers.push({ from, to, units });
        }
      }),
    );
  }
  return transfers.sort((a, b) => a.from - b.from || a.to - b.to);
}
