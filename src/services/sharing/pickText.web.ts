import type { PickedText } from './sharedFile';

export const pickText = () =>
  new Promise<PickedText | null>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'text/plain';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { size: file.size, read: () => file.text() } : null);
    };
    input.click();
  });
