import { pickFile, readFile, stat } from '@dr.pogodin/react-native-fs';
import type { PickedText } from './sharedFile';

/** Null if the user chooses no file. */
export async function pickText(): Promise<PickedText | null> {
  const [path] = await pickFile({ mimeTypes: ['text/plain'] });
  if (!path) {
    return null;
  }
  // Android cannot tell the size of every provider's files.
  const { size } = await stat(path).catch(() => ({ size: 0 }));
  return { size, read: () => readFile(path, 'utf8') };
}
