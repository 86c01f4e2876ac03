import { decodeLink, readLinks } from '../src/core/link/decode';
import './styles/page.css';
import './styles/controls.css';
import './styles/rows.css';
import './styles/answer.css';
import './styles/receipt.css';
import './styles/bar.css';
import './styles/print.css';
import { billPage } from './views/billPage';
import { noticePage } from './views/noticePage';

function currentPage(): HTMLElement {
  // A link cut right after its `#` has an empty hash, and is still a link.
  if (!location.href.includes('#')) {
    return noticePage('none');
  }
  const address = `/r/${location.hash}`;
  const [link] = readLinks(address).links;
  if (link) {
    return billPage(link, location.hash);
  }
  const decoded = decodeLink(address);
  return noticePage(decoded.ok ? 'damaged' : decoded.error);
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
