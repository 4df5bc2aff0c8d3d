import { directionOf } from "@/utils/languages";
import type { Handout } from "./handout";
import { escapeHtml, startTag, tag, type Attributes } from "./markup";
import type { Part, Run } from "./structure";

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'";

const SHARED_STYLE = `
body { font-family: "Atkinson Hyperlegible", sans-serif; line-height: 1.5; }
h1, h2, h3, h4, h5, h6 { margin: 1.2em 0 0.4em; font-size: 1em; line-height: 1.3; break-after: avoid; }
h1 { margin-top: 0; font-size: 1.8em; }
h2 { font-size: 1.4em; }
h3 { font-size: 1.2em; }
p, pre, table, figure { margin: 0.8em 0; }
p, pre { white-space: pre-wrap; }
pre { font: 1em/1.5 Menlo, monospace; }
ul, ol { padding-inline-start: 1.2em; text-indent: 0; }
ol { list-style: none; text-indent: -1.2em; }
li { margin: 0.3em 0; }
figure { padding-inline-start: 0.8em; border-inline-start: 3px solid #767676; }
table { border-collapse: collapse; }
caption { font-weight: bold; text-align: start; }
th, td { padding: 0.2em 0.4em; border: 1px solid #767676; text-align: start; vertical-align: top; }
.fact { margin: 0; }`;

// prettier-ignore
const ELEMENTS = {
  paragraph: "p", figure: "figure", item: "li",
  table: "table", caption: "caption", head: "thead", body: "tbody", row: "tr", cell: "td",
};

function elementOf(part: Part): [string, Attributes?] {
  switch (part.role) {
    case "heading":
      // A title may be in any language.
      return [`h${part.level}`, part.level === 1 ? { dir: "auto" } : {}];
    case "list":
      // An ordered item's text holds its number. Safari needs the role to call a list without markers a list.
      return part.ordered ? ["ol", { role: "list" }] : ["ul"];
    case "header":
      return ["th", { scope: part.of === "row" ? "row" : "col" }];
    case "fact":
    case "equation":
      return ["p", { class: part.role }];
    case "code":
      return ["pre", { dir: "ltr" }];
    default:
      return [ELEMENTS[part.role]];
  }
}

const spokenIn = (language: string) => ({ lang: language, dir: directionOf(language) });

interface Medium {
  style: string;
  writeRun(run: Run, holder: Part): string;
}

/** One HTML file that runs nothing and loads nothing. */
export function writePage({ title, language }: Handout, parts: readonly Part[], medium: Medium): string {
  const write = (part: Part, around: string): string => {
    const [name, attributes] = elementOf(part);
    const own = part.language ?? around;
    const content = part.children.map((child) =>
      "role" in child ? write(child, own) : medium.writeRun(child, part),
    );
    return tag(name, { ...(own !== around && spokenIn(own)), ...attributes }, content.join(""));
  };
  const head = [
    startTag("meta", { charset: "utf-8" }),
    startTag("meta", { "http-equiv": "Content-Security-Policy", content: POLICY }),
    startTag("meta", { name: "viewport", content: "width=device-width, initial-scale=1" }),
    tag("title", {}, escapeHtml(title)),
    tag("style", {}, SHARED_STYLE + medium.style),
  ];
  const main = tag("main", {}, parts.map((part) => write(part, language)).join("\n"));
  const page = tag("html", spokenIn(language), tag("head", {}, head.join("\n")) + tag("body", {}, main));
  return `<!doctype html>\n${page}\n`;
}
