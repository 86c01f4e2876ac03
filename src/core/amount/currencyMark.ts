/** ISO 4217 codes in use, and those lately replaced. */
const ISO_CODES =
  'AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND ' +
  'BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF ' +
  'DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD ' +
  'HNL HRK HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW ' +
  'KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU ' +
  'MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR ' +
  'PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SLL SOS SRD ' +
  'SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU ' +
  'UZS VED VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG ZWL';

export const CURRENCY_SYMBOL = '[$¢-¥֏؋৲৳૱௹฿៛\u20a0-\u20c1﷼﹩￠￡￥￦]';

const MARK = new RegExp(
  [
    `[a-z]{1,2}${CURRENCY_SYMBOL}`,
    `${CURRENCY_SYMBOL}[a-z]{0,2}`,
    ISO_CODES.replace(/ /g, '|'),
    '(?:kr|zł|Kč|Ft|lei|Fr|Rs|Rp|RM)\\.?',
  ].join('|'),
  'i',
);

/** Spellings that are everyday words rather than marks: "top 10", "5 ft". */
const WORD =
  /^(?:[Aa]ll|[Bb]ob|[Cc][ou]p|[Gg]el|[Mm](?:ad|op)|[Pp]en|[Tt](?:op|ry)|ft\.?)$/;

/** In "12 k€" the letter multiplies, so dropping it would change the amount. */
const MULTIPLIER = new RegExp(
  `\\d\\s*(?:(?:[kmbt]|m[mnd]|bn)${CURRENCY_SYMBOL}|${CURRENCY_SYMBOL}[kmb]$)`,
  'i',
);

/** Stands in for a currency mark. It is one itself, so a second never passes. */
export const PLACEHOLDER = '¤';

/** Replaces the first currency mark of a text, if it has one. */
export const maskCurrency = (text: string): string =>
  MULTIPLIER.test(text)
    ? text
    : text.replace(MARK, mark => (WORD.test(mark) ? mark : PLACEHOLDER));
