/* What the phone's Hermes has and hermes-engine-cli 0.12 lacks. */
/* eslint-disable no-bitwise, no-extend-native */

Array.prototype.at = function (index) {
  return this[index < 0 ? this.length + index : index];
};

globalThis.TextEncoder = class {
  encode(text) {
    const binary = unescape(encodeURIComponent(text));
    return Uint8Array.from(binary, character => character.charCodeAt(0));
  }
};

const alphabet =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

globalThis.btoa = binary =>
  Array.from(binary, byte => byte.charCodeAt(0).toString(2).padStart(8, '0'))
    .join('')
    .replace(/.{1,6}/g, bits => alphabet[parseInt(bits.padEnd(6, '0'), 2)]);

globalThis.atob = base64 => {
  let [binary, buffer, bits] = ['', 0, 0];
  for (const character of base64.replace(/[=]+$/, '')) {
    buffer = (buffer << 6) | alphabet.indexOf(character);
    bits += 6;
    if (bits >= 8) {
      bits -= 8;
      binary += String.fromCharCode((buffer >> bits) & 0xff);
    }
  }
  return binary;
};
