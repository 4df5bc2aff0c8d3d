import sharp from "sharp";

const WORKSHEET = [
  "Biology worksheet",
  "Plants use light to make sugar.",
  "Roots take water from the soil.",
  "Leaves give off oxygen in the day.",
];

/** A picture of a page, whose first line is its heading. */
export function printedPage([heading, ...lines] = WORKSHEET, paper = "#f4f1e8") {
  const body = lines.map(
    (line, index) => `<text x="90" y="${340 + index * 70}" font-size="44">${line}</text>`,
  );
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" font-family="sans-serif">
      <rect width="1200" height="1600" fill="${paper}"/>
      <text x="90" y="200" font-size="76" font-weight="bold">${heading}</text>${body.join("")}</svg>`),
  );
}
