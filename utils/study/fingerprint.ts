/** FNV-1a: enough to tell two texts apart, and too little to get one back from. It is stored, so it must not change. */
export const fingerprintOf = (text: string) =>
  text.split("").reduce((hash, unit) => Math.imul(hash ^ unit.charCodeAt(0), 0x01000193), 0x811c9dc5) >>> 0;
