import { CURRENCIES } from '../bill/currencies';
import { CURRENCY_SIGNS } from '../bill/wording';
import type { Choice } from '../choices';

/** The euro, and every currency that the ECB's feed has listed. */
const NAMES = new Map(
  Object.entries({
    AUD: 'Australian dollar',
    BGN: 'Bulgarian lev',
    BRL: 'Brazilian real',
    CAD: 'Canadian dollar',
    CHF: 'Swiss franc',
    CNY: 'Chinese yuan',
    CYP: 'Cypriot pound',
    CZK: 'Czech koruna',
    DKK: 'Danish krone',
    EEK: 'Estonian kroon',
    EUR: 'Euro',
    GBP: 'British pound',
    HKD: 'Hong Kong dollar',
    HRK: 'Croatian kuna',
    HUF: 'Hungarian forint',
    IDR: 'Indonesian rupiah',
    ILS: 'Israeli shekel',
    INR: 'Indian rupee',
    ISK: 'Icelandic króna',
    JPY: 'Japanese yen',
    KRW: 'South Korean won',
    LTL: 'Lithuanian litas',
    LVL: 'Latvian lats',
    MTL: 'Maltese lira',
    MXN: 'Mexican peso',
    MYR: 'Malaysian ringgit',
    NOK: 'Norwegian krone',
    NZD: 'New Zealand dollar',
    PHP: 'Philippine peso',
    PLN: 'Polish złoty',
    ROL: 'Old Romanian leu',
    RON: 'Romanian leu',
    RUB: 'Russian rouble',
    SEK: 'Swedish krona',
    SGD: 'Singapore dollar',
    SIT: 'Slovenian tolar',
    SKK: 'Slovak koruna',
    THB: 'Thai baht',
    TRL: 'Old Turkish lira',
    TRY: 'Turkish lira',
    USD: 'US dollar',
    ZAR: 'South African rand',
  }),
);

/** Signs and other spellings that people look for. Countries come from ISO 4217. */
const KEYWORDS = new Map(
  Object.entries({
    AUD: '$ A$',
    BRL: 'R$ reais',
    CAD: '$ C$',
    CHF: 'Fr',
    CNY: '¥ renminbi rmb',
    CZK: 'Kč crown',
    DKK: 'kr crown kroner',
    EUR: '€',
    GBP: '£ sterling UK England Scotland Wales',
    HKD: '$ HK$',
    HUF: 'Ft',
    IDR: 'Rp',
    ILS: '₪',
    INR: '₹',
    ISK: 'kr crown',
    JPY: '¥',
    KRW: '₩',
    MXN: '$',
    MYR: 'RM',
    NOK: 'kr crown kroner',
    NZD: '$ NZ$',
    PHP: '₱',
    PLN: 'zł',
    RON: 'lei',
    SEK: 'kr crown kronor',
    SGD: '$ S$',
    THB: '฿',
    TRY: '₺ Turkey',
    USD: '$ US$ USA',
    ZAR: 'R',
  }),
);

/** A currency for a picker. One that the feed has never listed goes by its ISO name. */
export function currencyChoice(code: string): Choice {
  const iso = CURRENCIES.find(currency => currency.code === code);
  return {
    id: code,
    symbol: code,
    name: NAMES.get(code) ?? iso?.name ?? code,
    sign: CURRENCY_SIGNS[code],
    keywords: [KEYWORDS.get(code), ...(iso?.countries ?? [])].join(' '),
  };
}
