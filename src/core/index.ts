export { parseAmount } from './amount/parse';
export { linkFor, workOut } from './bill/plainBill';
export { parseRates } from './convert/rates';
export { convertUnit } from './convert/units';
export { calculate } from './formula/calculate';
export { decodeLink } from './link/decode';
export { encodeFragment } from './link/encode';
export { splitBill } from './money/split';
export { recalculate } from './replay/recalculate';
