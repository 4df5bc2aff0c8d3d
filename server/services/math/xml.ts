export const escapeXml = (text: string) => text.replace(/[<>&"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Numbers, lengths, keywords, path data and transforms. With no colon, slash or hash, it cannot be an address. */
const INERT_VALUE = /^[\w\s.,%()+-]*$/;

/** The attributes that are both on the list and harmless. */
export function allowed(attributes: object, names: ReadonlySet<string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(attributes)
      .filter(([name, value]) => names.has(name) && INERT_VALUE.test(String(value)))
      .map(([name, value]) => [name, String(value)]),
  );
}

export function element(name: string, attributes: Record<string, string | number>, content = ""): string {
  const written = Object.entries(attributes).map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${written.join("")}>${content}</${name}>`;
}
