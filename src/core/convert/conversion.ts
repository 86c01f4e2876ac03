import * as v from 'valibot';
import { formatDay } from '../calendar';
import { MAX_LABEL } from '../replay/model';
import { clip } from '../text';

/** What a tape entry converted between, and for currencies the ECB's date. */
export const conversionSchema = v.object({
  from: v.string(),
  to: v.string(),
  rateDate: v.nullable(v.pipe(v.string(), v.isoDate())),
});

type Conversion = v.InferOutput<typeof conversionSchema>;

/** "JPY → USD, ECB 5 Jan 2027", or "km → mi". */
export const describeConversion = ({
  from,
  to,
  rateDate,
}: Conversion): string =>
  `${from} → ${to}${rateDate ? `, ECB ${formatDay(rateDate)}` : ''}`;

/** A label that ends in where its number came from. The label gives way, if they must. */
export const labelWith = (label: string, source: string): string =>
  [clip(label.trim(), MAX_LABEL - source.length - 2).trim(), source]
    .filter(Boolean)
    .join(', ');
