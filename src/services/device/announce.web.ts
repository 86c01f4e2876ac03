/** Writes to the live region of web/index.html. */
export function announce(words: string): void {
  document.getElementById('announcer')?.replaceChildren(words);
}
