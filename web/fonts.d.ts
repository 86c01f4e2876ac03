/** See commonFont.ts. */
declare module '*.ttf?common' {
  const cut: { url: string; range: string };
  export default cut;
}
