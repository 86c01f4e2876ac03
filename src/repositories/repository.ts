import * as v from 'valibot';

/** Turns a record's data of one version into that of the next. */
type Migration = (data: unknown) => unknown;

/** One kind of record: its keys, its versions and its validation. */
export interface Repository<T> {
  name: string;
  keyOf(id: string): string;
  encode(value: T): string;
  /** Undefined if the record is corrupt, or from a newer version. */
  decode(text: string): T | undefined;
  /** Joins a record that can be read again with the one that was written in its place. */
  recover?(recovered: T, since: T): T;
}

/** The id of a record of which there is only one. */
export const ONLY = 'current';

const envelope = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.unknown(),
});

/** `migrations[0]` leads from version 1 to 2; their count sets the version. */
export function defineRepository<T>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
  migrations: Migration[] = [],
): Repository<T> {
  const current = migrations.length + 1;
  return {
    name,
    keyOf: id => `${name}/${id}`,
    encode: data => JSON.stringify({ version: current, data }),
    decode(text) {
      try {
        const { version, data } = v.parse(envelope, JSON.parse(text));
        const migrated = migrations
          .slice(version - 1)
          .reduce((older, migrate) => migrate(older), data);
        return version > current ? undefined : v.parse(schema, migrated);
      } catch {
        return undefined;
      }
    },
  };
}
