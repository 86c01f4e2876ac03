import { localDay } from '../../core/calendar';
import { counted } from '../../core/text';
import {
  entriesOf,
  titleOfEntry,
  type Entry,
} from '../../core/transfer/entries';
import {
  exportText,
  isTooLarge,
  splitExport,
  TOO_LARGE,
} from '../../core/transfer/file';
import { importEntries, type Tally } from '../../core/transfer/importing';
import { readLine, writeLine } from '../../core/transfer/line';
import { linkBase } from '../../services/sharing/linkBase';
import { shareFiles } from '../../services/sharing/share';
import { selectIsPro } from '../purchases/selectors';
import type { Thunk } from '../state';
import { libraryChanged } from './slice';

export interface Progress {
  done: number;
  total: number;
}
export interface Refused {
  refusal: string;
}
export interface Exported {
  fileName: string;
  /** The names of the Replays and drafts that are too big for a link. */
  tooBig: string[];
}
export interface Imported extends Tally {
  /** Sentences about the lines that could not be read. */
  faults: string[];
}

const PER_TURN = 50;

/** Lets the screen draw between slices of the work. */
async function mapInTurns<Item, Result>(
  items: Item[],
  convert: (item: Item) => Result,
  onProgress: (progress: Progress) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let done = 0; done < items.length; done += PER_TURN) {
    onProgress({ done, total: items.length });
    await new Promise<void>(resume => setTimeout(resume, 0));
    results.push(...items.slice(done, done + PER_TURN).map(convert));
  }
  return results;
}

export const exportReplays =
  (
    onProgress: (progress: Progress) => void,
  ): Thunk<Promise<Exported | Refused>> =>
  async (_, getState) => {
    const library = getState().replays;
    const entries = entriesOf(library);
    if (isTooLarge(entries.length)) {
      return { refusal: TOO_LARGE };
    }
    const lines = await mapInTurns(
      entries,
      entry => writeLine(entry, library, linkBase),
      onProgress,
    );
    const content = exportText(lines.flatMap(line => line ?? []));
    if (isTooLarge(entries.length, content.length)) {
      return { refusal: TOO_LARGE };
    }
    const fileName = `replays-${localDay(new Date())}.txt`;
    const tooBig = entries
      .filter(({ kind }, index) => kind !== 'version' && !lines[index])
      .map(titleOfEntry);
    return shareFiles([
      { name: fileName, type: 'text/plain', content, encoding: 'utf8' },
    ]).then(
      () => ({ fileName, tooBig }),
      () => ({ refusal: 'The file could not be shared. Try again.' }),
    );
  };

/** Everything that can be read comes in as one batch. */
export const importReplays =
  (
    text: string,
    onProgress: (progress: Progress) => void,
  ): Thunk<Promise<Imported | Refused>> =>
  async (dispatch, getState, storage) => {
    const file = splitExport(text);
    if ('refusal' in file) {
      return file;
    }
    const read = await mapInTurns(file.lines, readLine, onProgress);
    const { library, tally } = importEntries(
      getState().replays,
      read.filter((line): line is Entry => typeof line !== 'string'),
      selectIsPro(getState()),
    );
    dispatch(libraryChanged(library));
    const faults = read.filter(line => typeof line === 'string');
    if (file.missing > 0) {
      faults.unshift(
        `The text is incomplete: it lacks ${counted(file.missing, 'line')}.`,
      );
    }
    if (!(await storage.flush())) {
      faults.unshift(
        'Not stored yet: this device refused the write. Keep the file.',
      );
    }
    return { ...tally, faults };
  };
