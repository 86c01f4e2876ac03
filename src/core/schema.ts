import * as v from 'valibot';

export const moment = v.pipe(v.string(), v.isoTimestamp());
export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const decimal = v.pipe(v.string(), v.regex(/^-?\d+(\.\d+)?(E-?\d+)?$/));
