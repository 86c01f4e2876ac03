export const MAX_SEARCHED = 100_000;

const VIEWER_PATH = /\/r\/?(index\.html)?(\?|$)/;
const BEYOND_FRAGMENT = /[^\w-]/;

const SOFT_BREAK = /[=](?=[\r\n])/g;
/** A query whose first `=` is bare was never quoted-printable: `?id=23`. */
const PLAIN_QUERY_OR_ESCAPE =
  /\?[^\s#=?]*=(?!3D|[\r\n])[^\s#]*|=([0-9A-F]{2})/g;
const PERCENT_ESCAPE = /%([0-9a-f]{2})/gi;

/** Zero-width characters, direction marks and the soft hyphen; as UTF-8 bytes too. */
const INVISIBLE =
  /\u00e2\u0080[\u008b-\u008f]|\u00e2\u0081\u00a0|\u00ef\u00bb\u00bf|\u00c2?\u00ad|[\u200b-\u200f\u2060\ufeff]/g;

const unescapeWith = (pattern: RegExp, text: string) =>
  text.replace(pattern, (found, hex?: string) =>
    hex ? String.fromCharCode(parseInt(hex, 16)) : found,
  );

/** Joins the lines, without their indents and the marks that quote them. */
const unwrap = (text: string) =>
  text
    .split(/[\r\n]+/)
    .map(line => line.replace(/^[>\s]+/, '').trimEnd())
    .join('');

/** Takes out what mail, chats and redirects put into a link, outermost first. */
function restore(text: string): string {
  const mail = unescapeWith(PLAIN_QUERY_OR_ESCAPE, text).replace(
    SOFT_BREAK,
    '',
  );
  const once = unescapeWith(PERCENT_ESCAPE, unwrap(mail));
  const twice = unescapeWith(PERCENT_ESCAPE, once);
  return unwrap(twice.replace(INVISIBLE, '').replace(/\\/g, ''));
}

function endsWithViewerAddress(text: string): boolean {
  return VIEWER_PATH.test(text.split(/\s/).pop() ?? '');
}

/**
 * The base64url text after each `…/r/#` in `text`, in order. Splitting at `#`
 * first keeps the search linear, whatever the text holds.
 */
export function findFragments(text: string): string[] {
  const pieces = restore(text.slice(0, MAX_SEARCHED)).split('#');
  return pieces
    .slice(1)
    .filter((_piece, before) => endsWithViewerAddress(pieces[before] ?? ''))
    .map(piece =>
      piece.replace(/[+\s]/g, '').split(BEYOND_FRAGMENT, 1).join(''),
    );
}
