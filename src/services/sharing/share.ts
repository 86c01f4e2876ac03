import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { SharedFile } from './sharedFile';

export const hasShareSheet: boolean = true;

/** Android cannot tell a cancelled share from a sent one, so neither is reported. */
export async function shareText(message: string): Promise<void> {
  await Share.open({ message, failOnCancel: false });
}

export async function shareFiles(files: SharedFile[]): Promise<void> {
  const urls = await Promise.all(
    files.map(async ({ name, content, encoding }) => {
      // The library serves files from the cache folder only.
      const path = `${CachesDirectoryPath}/${name}`;
      await writeFile(path, content, encoding);
      return encodeURI(`file://${path}`);
    }),
  );
  await Share.open({
    // On Android, `urls` hides the apps that take one file.
    ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    type: files[0]?.type,
    failOnCancel: false,
  });
}
