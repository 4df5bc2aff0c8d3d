/** Arabic-Indic, Persian, Devanagari, Bengali, Tamil, Thai and full-width. */
export const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xe50, 0xff10];

/** The text with 0 to 9 in place of each script's own digits. */
export const plainDigits = (text: string) =>
  text.replace(/[\u0660-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((first) => code >= first && code < first + 10);
    return zero ? String(code - zero) : character;
  });
