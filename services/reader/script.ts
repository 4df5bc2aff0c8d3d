import type { TFunction } from "i18next";
import { splitGraphemes } from "unicode-segmenter/grapheme";
import type { Block, Phrase, Table } from "@/contract/blocks";
import { HEADER_ROW, sentenceOfRow, tableSpeech } from "@/utils/explore/tableSpeech";
import { phraseAt, type Place, type Section } from "@/utils/sections";
import { speechOf, type Speech } from "@/utils/speech";

export const tableSizeText = (t: TFunction, { header, rows }: Table) =>
  t("reader.table", {
    rows: t("reader.rows", { count: rows.length }),
    columns: t("reader.columns", { count: header.length }),
  });

/** What to know of a table before its cells. */
export const tableFacts = (t: TFunction, table: Table): string[] => [
  tableSizeText(t, table),
  ...(table.estimated ? [t("explore.table.estimated")] : []),
];

const pageTurn = (t: TFunction, { laterPage: number }: Section) =>
  number ? [t("capture.page", { number })] : [];

function opening(t: TFunction, block: Block): string[] {
  if (block.type === "table" && block.table) return tableFacts(t, block.table);
  return block.type === "figure" ? [t("reader.figure")] : [];
}

function sentenceSpeech(
  t: TFunction,
  block: Block,
  sentence: number,
  phrase: Phrase,
  language: string,
): Speech[] {
  if (block.type === "table" && block.table) {
    // A row's own sentence leaves out its empty cells, because "blank" is in the app's language.
    const row = sentence - sentenceOfRow(block.table, 0);
    if (row >= HEADER_ROW) return tableSpeech(t, block.table, language).row(row);
  }
  // A figure is read as it is shown: its line and its description, with its numbers only offered.
  const offersData = block.type === "figure" && block.table && sentence === block.sentences.length - 1;
  return [...speechOf(phrase, language), ...(offersData ? [{ text: t("explore.figure.hasData") }] : [])];
}

/** All that is said at a place: its sentence, and whatever the student should hear before it. */
export function scriptAt(t: TFunction, section: Section, place: Place): Speech[] {
  const block = section.blocks[place.block];
  const phrase = phraseAt(section, place);
  const before = [
    ...(place.block === 0 && place.sentence === 0 ? [...pageTurn(t, section), ...section.warnings] : []),
    ...(block && place.sentence === 0 ? opening(t, block) : []),
    ...(block ? [] : section.notes),
  ];
  return [
    ...before.map((text) => ({ text })),
    ...(block && phrase
      ? sentenceSpeech(t, block, place.sentence, phrase, block.language ?? section.language)
      : []),
  ];
}

/** A character an utterance, because voices name a sign only when it stands alone. */
export function spelling(t: TFunction, text: string, language: string): Speech[] {
  return [...splitGraphemes(text.trim().replace(/\s+/g, " "))].flatMap((character) => {
    if (character === " ") return { text: t("reader.space") };
    const small = character.toLowerCase();
    return small === character
      ? { text: character, language }
      : [{ text: t("reader.capital") }, { text: small, language }];
  });
}
