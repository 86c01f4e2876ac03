import { fold } from '../text';

const wordsOf = (text: string) =>
  fold(text)
    .split(/[^a-z\u00df-\u1fff\u3040-\ud7ff]+/)
    .filter(Boolean);

const vocabulary = (words: string) => new Set(wordsOf(words));

const TOTAL = vocabulary(`total totals sum summe gesamt gesamtbetrag gesamtsumme
  endsumme endbetrag zahlen totale totaal betalen totalt summa yhteensä razem
  suma celkem összesen toplam pagar payer due итог итого всего разом σύνολο المجموع
  الإجمالي कुल 合計 合计 总计 總計 합계`);

const SUBTOTAL = vocabulary(`subtotal sub zwischensumme sous subtotale subtotaal
  delsumma netto net ht sprzedaż opodatkowana подытог 小計 小计 소계`);

const TAX =
  vocabulary(`tax vat gst hst mwst ust tva iva btw moms alv ptu dph áfa
  kdv ндс 消費税 内税 税`);

const TIP = vocabulary(`tip gratuity service trinkgeld bedienung pourboire
  propina servicio mancia servizio fooi gorjeta napiwek dricks чаевые サービス料 服务费`);

const AROUND_SURCHARGE = vocabulary(
  'sales state city local charge discretionary optional',
);

/** What a total's name may also hold. "Total savings" is something else. */
const AROUND_TOTAL =
  vocabulary(`grand amount balance to pay bill order the is zu
  brutto a te ttc complessivo euro eur usd gbp chf pln sek nok dkk czk huf cad
  aud inr brl mxn article articles s c`);

const INCLUDING = vocabulary('incl inkl including with');

/** Rows of a receipt that hold a number but no price. */
const NOT_AN_ITEM =
  vocabulary(`table tisch mesa tavolo tafel tel telefon phone fax
  guests gäste covers couverts order check receipt invoice rechnung beleg bon
  ticket kasse caisse server no nr items artikel`);

const PAYMENT = vocabulary(`cash change tendered visa mastercard amex debit card
  credit paid payment gegeben rückgeld bar ec karte espèces rendu cb carte
  efectivo cambio tarjeta contanti resto dinheiro troco お預り お釣り`);

/** Headings of the column that holds the amounts, the likeliest first. */
const AMOUNT_HEADINGS = [
  TOTAL,
  vocabulary(`amount betrag montant importe importo bedrag valor belopp kwota
    сумма 金額 金额`),
  vocabulary(`price cost preis einzelpreis kosten prix precio prezzo prijs preço
    pris cena rate цена 単価 单价`),
];

const NAME_HEADINGS = vocabulary(`item description label name text payee posten
  bezeichnung beschreibung libellé désignation concepto descripción descrizione
  omschrijving descrição nazwa наименование 品名`);

/** "20 for parking" starts with a price, and "see you at 8" ends with none. */
const AFTER_PRICE = vocabulary('for für pour por para voor за');
const BEFORE_TIME = vocabulary('at um las alle om');

const QUANTITY =
  vocabulary(`qty quantity hours menge anzahl quantité qté cantidad
  quantità aantal antal ilość количество 数量`);

const hasAny = (text: string, known: Set<string>) =>
  wordsOf(text).some(word => known.has(word));

function hasOnly(text: string, ...known: Set<string>[]): boolean {
  const words = wordsOf(text);
  return (
    words.length > 0 && words.every(word => known.some(set => set.has(word)))
  );
}

export function totalKind(label: string): 'total' | 'subtotal' | null {
  const included = hasAny(label, INCLUDING) ? [INCLUDING, TAX] : [];
  if (!hasOnly(label, TOTAL, SUBTOTAL, AROUND_TOTAL, ...included)) {
    return null;
  }
  if (hasAny(label, SUBTOTAL)) {
    return 'subtotal';
  }
  return hasAny(label, TOTAL) ? 'total' : null;
}

export const namesTax = (label: string): boolean => hasAny(label, TAX);
/** "Sales tax" and "Service 12.5%" do, and "Car service" does not. */
export const namesSurcharge = (label: string): boolean =>
  hasOnly(label, TAX, TIP, AROUND_SURCHARGE) &&
  !hasOnly(label, AROUND_SURCHARGE);

export const followsPrice = (word: string): boolean =>
  hasOnly(word, AFTER_PRICE);
export const precedesTime = (word: string): boolean =>
  hasOnly(word, BEFORE_TIME);
export const namesPayment = (label: string): boolean => hasOnly(label, PAYMENT);
export const namesNoItem = (label: string): boolean =>
  hasOnly(label, NOT_AN_ITEM);

/** The columns that a header names, or -1. A quantity counts only beside a unit price. */
export function namedColumns(header: string[]) {
  const find = (known: Set<string>) =>
    header.findIndex(cell => hasAny(cell, known));
  const [total = -1, amount = -1, price = -1] = AMOUNT_HEADINGS.map(find);
  const whole = total < 0 ? amount : total;
  return {
    label: find(NAME_HEADINGS),
    amount: whole < 0 ? price : whole,
    quantity: whole < 0 ? find(QUANTITY) : -1,
  };
}
