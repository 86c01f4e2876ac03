import { decodeLink } from '../src/core/link/decode';
import './styles/page.css';
import './styles/controls.css';
import './styles/lines.css';
import './styles/print.css';
import { noticePage } from './views/noticePage';
import { replayPage } from './views/replayPage';

function currentPage(): HTMLElement {
  // A link cut right after its `#` has an empty hash, and is still a link.
  if (!location.href.includes('#')) {
    return noticePage('none');
  }
  const link = decodeLink(`/r/${location.hash}`);
  return link.ok
    ? replayPage(link.payload, location.hash)
    : noticePage(link.error);
}

function show(): HTMLElement | null {
  document.body.replaceChildren(currentPage());
  const heading = document.querySelector('h1');
  document.title = `${heading?.textContent} · Bill Calculator`;
  return heading;
}

show();
addEventListener('hashchange', () => {
  show()?.focus();
  scrollTo(0, 0);
});
