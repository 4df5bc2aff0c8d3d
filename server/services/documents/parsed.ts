import type { Block } from "@/contract/blocks";

/** A stretch of a page of an office or text file. */
export type Part =
  | { kind: "blocks"; blocks: Block[] }
  | { kind: "markdown"; markdown: string }
  /** A picture without alt text, in the request's scratch folder. */
  | { kind: "picture"; path: string };

/** A PDF's pages are rendered later, one at a time. */
export type ParsedDocument =
  { format: "pdf"; pageCount: number } | { format: "parts"; pageCount: number; pages: Part[][] };

/** The JPEGs are in base64. */
export interface RenderedPage {
  /** Null for a blank page. */
  forModel: string | null;
  forPhone: string;
  textLayer: string;
}

export interface Source {
  path: string;
  password?: string;
  language: string;
  scratchFolder: string;
}
