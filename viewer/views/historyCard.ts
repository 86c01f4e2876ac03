import type { Copy } from '../model/copy';
import { historyOf } from '../model/page';
import { button, element, setSentences } from './dom';

/** Any more would push the answer off the first screen. */
const CHANGES_AT_FIRST = 3;

/** "Edited copy", with what changed and why. Nothing for the owner's own link. */
export function historyCard(copy: Copy): HTMLElement[] {
  const history = historyOf(copy);
  if (!history) {
    return [];
  }
  const { title, changes, note } = history;
  const list = element('ul', { tabindex: '-1' });
  const more = button(
    'link',
    () => {
      setSentences(list, changes);
      more.remove();
      list.focus();
    },
    `Show all ${changes.length} changes`,
  );
  const isLong = changes.length > CHANGES_AT_FIRST + 1;
  setSentences(list, isLong ? changes.slice(0, CHANGES_AT_FIRST) : changes);
  return [
    element(
      'section',
      'card history',
      element('h2', {}, title),
      list,
      element('small', {}, note),
      isLong ? more : '',
    ),
  ];
}
