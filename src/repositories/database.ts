import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('billcalc');

/** Older Androids take at most 999 values in one SQLite statement. */
const KEYS_PER_READ = 500;

/** Texts by key. An empty text is a deleted record. */
export type Batch = Record<string, string>;

export async function readAll(prefix = ''): Promise<Batch> {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(prefix),
  );
  const records: Batch = {};
  for (let at = 0; at < keys.length; at += KEYS_PER_READ) {
    const texts = await storage.getMany(keys.slice(at, at + KEYS_PER_READ));
    for (const [key, text] of Object.entries(texts)) {
      if (text) {
        records[key] = text;
      }
    }
  }
  return records;
}

/**
 * All of a batch lands or none of it. Deletions are written with it as empty
 * texts, because removing keys is a separate step that a kill could skip.
 */
export async function writeBatch(batch: Batch): Promise<void> {
  await storage.setMany(batch);
  const deleted = Object.keys(batch).filter(key => batch[key] === '');
  if (deleted.length > 0) {
    // An empty text that stays behind reads as absent.
    await storage.removeMany(deleted).catch(() => undefined);
  }
}
