import { deflate, Inflate } from 'pako';
import { toUtf8 } from './bytes';

export const MAX_JSON_BYTES = 32 * 1024;

/** Frozen: every link ever sent names this text by its checksum. */
export const DICTIONARY =
  '{"v":1,"n":"Replay","k":"general","l":[["Subtotal","L1+L2+L3"],' +
  '["Tax","cents(L4×"],["",""]],"o":[1,2,3,4,5]}' +
  '{"v":1,"n":"Bill split","k":"bill","l":[["Bill","100"],["Tip","L1×20%"],' +
  '["Total","L1+L2"],["People","4"],["Per person","L3/L4"]],"r":1,"i":"';

export function compress(json: Uint8Array): Uint8Array {
  return deflate(json, { level: 9, dictionary: toUtf8(DICTIONARY) });
}

/**
 * Reads the zlib stream at the start of `stream`, giving up past MAX_JSON_BYTES.
 * `bytes` is what came out, and is to be trusted only when `intact`.
 */
export function decompress(stream: Uint8Array): {
  intact: boolean;
  bytes: number[];
} {
  const bytes: number[] = [];
  const inflater = new Inflate({
    // Without this, pako also accepts gzip.
    windowBits: 15,
    chunkSize: 1024,
    dictionary: toUtf8(DICTIONARY),
  });
  inflater.onData = chunk => {
    bytes.push(...chunk);
    if (bytes.length > MAX_JSON_BYTES) {
      throw new RangeError('The stream is too long.');
    }
  };
  try {
    return { intact: inflater.push(stream, true) && inflater.ended, bytes };
  } catch {
    return { intact: false, bytes };
  }
}
