const MAX_SEARCHED = 100_000;

const VIEWER_PATH = /\/r\/?(index\.html)?(\?|$)/;
/** What chats and mail put inside a link: breaks, wrapping and quote marks. */
const FILLER = /[\r\n](>[> ]*)?|[+\s]/g;
const BEYOND_FRAGMENT = /[^\w-]/;

function unescapeOnce(text: string): string {
  return text.replace(/%([0-9a-f]{2})/gi, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

function endsWithViewerAddress(text: string): boolean {
  return VIEWER_PATH.test(text.split(/\s/).pop() ?? '');
}

/**
 * The base64url text after each `…/r/#` in `text`, in order. Splitting at `#`
 * first keeps the search linear, whatever the text holds.
 */
export function findFragments(text: string): string[] {
  const pieces = unescapeOnce(text.slice(0, MAX_SEARCHED)).split('#');
  return pieces
    .slice(1)
    .filter((_piece, before) => endsWithViewerAddress(pieces[before] ?? ''))
    .map(piece => piece.replace(FILLER, '').split(BEYOND_FRAGMENT, 1).join(''));
}
