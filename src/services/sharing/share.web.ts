import type { SharedFile } from './sharedFile';

export const hasShareSheet = 'share' in navigator;

export async function shareText(text: string): Promise<void> {
  await navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') {
      throw error;
    }
  });
}

export async function shareFiles(files: SharedFile[]): Promise<void> {
  for (const { name, type, content, encoding } of files) {
    const link = document.createElement('a');
    link.download = name;
    link.href =
      encoding === 'base64'
        ? `data:${type};base64,${content}`
        : URL.createObjectURL(new Blob([content], { type }));
    link.click();
  }
}
