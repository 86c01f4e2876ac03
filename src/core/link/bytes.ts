// Hermes has these three, but React Native's types omit them.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };
declare const atob: (base64: string) => string;
declare const btoa: (binary: string) => string;

export function toUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Throws on malformed UTF-8. Hermes has no TextDecoder. */
export function fromUtf8(bytes: number[]): string {
  return decodeURIComponent(
    bytes.map(byte => `%${byte.toString(16).padStart(2, '0')}`).join(''),
  );
}

export function toBase64Url(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');
}

/** Takes unpadded text. A last character that completes no byte is ignored. */
export function fromBase64Url(text: string): Uint8Array {
  const whole = text.length % 4 === 1 ? text.slice(0, -1) : text;
  const base64 = whole
    .replace(/-/g, '+')
    .replace(/_/g, '/')
    .padEnd(4 * Math.ceil(whole.length / 4), '=');
  return Uint8Array.from(atob(base64), character => character.charCodeAt(0));
}
