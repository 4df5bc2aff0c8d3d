import type { TFunction } from "i18next";
import { splitGraphemes } from "unicode-segmenter/grapheme";
import type { Block, Table } from "@/contract/blocks";
import { phraseAt, type Place, type Section } from "@/utils/sections";
import { speechOf, type Speech } from "@/utils/speech";

export const tableSizeText = (t: TFunction, { header, rows }: Table) =>
  t("reader.table", {
    rows: t("reader.rows", { count: rows.length }),
    columns: t("reader.columns", { count: header.length }),
  });

function opening(t: TFunction, block: Block): string[] {
  if (block.type === "table" && block.table) return [tableSizeText(t, block.table)];
  return block.type === "figure" ? [t("reader.figure")] : [];
}

/** All that is said at a place: its sentence, and whatever the student should hear before it. */
export function scriptAt(t: TFunction, section: Section, place: Place): Speech[] {
  const block = section.blocks[place.block];
  const phrase = phraseAt(section, place);
  const before = [
    ...(place.block === 0 && place.sentence === 0 ? [section.leadIn ?? [], section.warnings].flat() : []),
    ...(block && place.sentence === 0 ? opening(t, block) : []),
    ...(block ? [] : section.notes),
  ];
  return [
    ...before.map((text) => ({ text })),
    ...(phrase ? speechOf(phrase, block?.language ?? section.language) : []),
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
