import path from "node:path";
import sharp from "sharp";
import { PALETTES } from "@/theme/palettes";

const { primary, surface, highlight } = PALETTES.light;

/** A robin singing on an open book, drawn in a square of 100. The eye and the wing's edge are holes. */
const robin = (body: string, breast: string) => `
  <mask id="holes"><rect width="100" height="100" fill="#fff"/>
    <circle cx="57" cy="28" r="2.1"/>
    <path d="M47 40C48 51 40 55 31 52" fill="none" stroke="#000" stroke-width="2" stroke-linecap="round"/>
  </mask>
  <g mask="url(#holes)">
    <path fill="${body}" d="M13 36l15 6c6-1 11-5 13-12a12.5 12.5 0 0 1 24-3l8 2.5-7 3.5c4 17-4 31-19 31-11 0-18-6-21-13z"/>
    <path fill="${breast}" d="M66 33c3.4 14.5-1.9 26.8-12.9 30.2C57 54 49 46 53 38c2-4 8-3 13-5z"/>
  </g>
  <g fill="none" stroke="${body}" stroke-width="2.6" stroke-linecap="round">
    <path d="M43 62v10M51 62v12M78 24a9 9 0 0 1 0 11M83 20a16 16 0 0 1 0 19"/>
  </g>
  <path fill="${body}" d="M50 76c-10-6-22-6-33-3v8c11-3 23-3 33 3 10-6 22-6 33-3v-8c-11-3-23-3-33 3z"/>`;

const scaled = (drawing: string, scale: number) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${drawing}</g>`;

const mark = robin(surface, highlight);
const badge = `<circle cx="50" cy="50" r="50" fill="${primary}"/>${scaled(mark, 0.82)}`;

const ICONS: [name: string, side: number, drawing: string][] = [
  ["app-icon", 1024, `<rect width="100" height="100" fill="${primary}"/>${scaled(mark, 0.95)}`],
  ["adaptive-foreground", 1024, scaled(mark, 0.6)],
  ["adaptive-monochrome", 1024, scaled(robin(surface, surface), 0.6)],
  ["robin", 512, badge],
];

for (const [name, side, drawing] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100">${drawing}</svg>`;
  void sharp(Buffer.from(svg)).toFile(path.join(__dirname, "../assets", `${name}.png`));
}
