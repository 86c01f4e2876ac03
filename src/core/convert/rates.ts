import { XMLParser, XMLValidator } from 'fast-xml-parser';
import * as v from 'valibot';
import { toUtf8 } from '../link/bytes';

type ParsedRates =
  | { ok: true; referenceDate: string; rates: Record<string, string> }
  | { ok: false; error: string };

export const MAX_FEED_BYTES = 256 * 1024;
const MIN_RATES = 20;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  parseTagValue: false,
});

/** `Date` rolls 30 February over into March, so the day must come back whole. */
const isRealDate = (date: string) =>
  new Date(`${date}T00:00:00Z`).toJSON()?.startsWith(date) === true;

const FeedSchema = v.object({
  Envelope: v.object({
    Cube: v.object({
      Cube: v.object({
        time: v.pipe(v.string(), v.isoDate(), v.check(isRealDate)),
        Cube: v.array(v.unknown()),
      }),
    }),
  }),
});

const RateSchema = v.object({
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/), v.notValue('EUR')),
  rate: v.pipe(v.string(), v.regex(/^(?=.*[1-9])\d{1,20}(\.\d{1,20})?$/)),
});

/** The document as objects, or null if it is not well-formed. */
function readXml(xml: string): unknown {
  try {
    return XMLValidator.validate(xml) === true ? parser.parse(xml) : null;
  } catch {
    return null;
  }
}

const refuse = (error: string): ParsedRates => ({ ok: false, error });

/** Reads the ECB's daily feed. Rates stay as written, per euro, with EUR as 1. */
export function parseRates(xml: string): ParsedRates {
  if (toUtf8(xml).length > MAX_FEED_BYTES) {
    return refuse('The reply is too large');
  }
  const document = readXml(xml);
  if (document === null) {
    return refuse('The reply is not well-formed XML');
  }
  const feed = v.safeParse(FeedSchema, document);
  if (!feed.success) {
    return refuse('The reply is not a dated list of rates');
  }
  const day = feed.output.Envelope.Cube.Cube;
  const rates = Object.fromEntries(
    day.Cube.flatMap(entry =>
      v.is(RateSchema, entry) ? [[entry.currency, entry.rate] as const] : [],
    ),
  );
  if (Object.keys(rates).length < MIN_RATES) {
    return refuse('The reply has too few rates');
  }
  return { ok: true, referenceDate: day.time, rates: { EUR: '1', ...rates } };
}
