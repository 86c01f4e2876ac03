import { decodeLink, linkFor, workOut } from '../../src/core';
import { contentOfBill } from '../../src/core/bill/plainBill';
import { linkOf } from '../../src/core/link/packing';
import bills from '../cases/bills.json';

const units = amount => BigInt(amount.replace('.', ''));

describe.each(bills)(
  '$case',
  ({ bill, results, shares, difference, balances }) => {
    test('works out', () => {
      expect(workOut(bill)).toMatchObject({
        results,
        shares: shares ?? null,
        difference: difference ?? null,
      });
    });

    test('is settled by its transfers', () => {
      const { transfers } = workOut(bill);
      const left = new Map(
        Object.entries(balances ?? {}).map(([name, amount]) => [
          name,
          units(amount),
        ]),
      );
      for (const { from, to, amount } of transfers) {
        left
          .set(from, left.get(from) + units(amount))
          .set(to, left.get(to) - units(amount));
      }
      expect([...left.values()].filter(Boolean)).toEqual([]);
      expect(transfers.length).toBeLessThanOrEqual(Math.max(0, left.size - 1));
    });

    test('comes through its link whole', () => {
      expect(
        linkOf(decodeLink(`/r/#${linkFor(bill)}`).payload).version.content,
      ).toEqual(contentOfBill(bill));
    });
  },
);
