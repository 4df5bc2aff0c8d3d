import { type ChangeObject, diffArrays } from "diff";
import type { Block } from "@/contract/blocks";
import { blockTokens, phraseTokens, type Token } from "./readingTokens";

/** Either side is empty where only the other reading has something. */
interface Difference {
  first: string;
  second: string;
  /** The sentence that holds it: the first reading's, unless only the second has it. */
  sentence: string;
  /** Its block's, if that has one of its own. */
  language?: string;
}

type Mismatch = [first: Token[], second: Token[]];

/** A diff takes time by the square of its edits. Past this many, whole sentences are compared instead. */
const MOST_EDITS = 400;

function bySentence(tokens: Token[]): Token[][] {
  const groups: Token[][] = [];
  for (const token of tokens) {
    const open = groups[groups.length - 1];
    if (open?.[0]?.phrase === token.phrase) open.push(token);
    else groups.push([token]);
  }
  return groups;
}

/** Spacing is left out, except that "1 2" is not "12". "1 000" is still "1000". */
function spelling(tokens: Token[]): string {
  const apart = ({ kind, key }: Token, at: number) =>
    kind === "number" && tokens[at - 1]?.kind === "number" && !/^\d{3}(?!\d)/.test(key);
  return tokens.map((token, at) => (apart(token, at) ? ` ${token.key}` : token.key)).join("");
}

/** What each side holds between the stretches on which they agree. */
function gaps(changes: ChangeObject<string[]>[], first: Token[][], second: Token[][]): Mismatch[] {
  let open: Mismatch = [[], []];
  const found = [open];
  let inFirst = 0;
  let inSecond = 0;
  for (const { added, removed, count } of changes) {
    if (removed) open[0] = open[0].concat(first.slice(inFirst, inFirst + count).flat());
    else if (added) open[1] = open[1].concat(second.slice(inSecond, inSecond + count).flat());
    else found.push((open = [[], []]));
    if (!added) inFirst += count;
    if (!removed) inSecond += count;
  }
  return found.filter(([one, other]) => spelling(one) !== spelling(other));
}

function mismatches(first: Token[], second: Token[]): Mismatch[] {
  const keys = (tokens: Token[]) => tokens.map(({ key }) => key);
  const singly = (tokens: Token[]) => tokens.map((token) => [token]);
  const changes = diffArrays(keys(first), keys(second), { maxEditLength: MOST_EDITS });
  if (changes) return gaps(changes, singly(first), singly(second));
  const [one, other] = [bySentence(first), bySentence(second)];
  return gaps(diffArrays(one.map(spelling), other.map(spelling)), one, other);
}

function sentenceBySentence([first, second]: Mismatch): Mismatch[] {
  const [one, other] = [bySentence(first), bySentence(second)];
  return (one.length > other.length ? one : other).map((_, at) => [one[at] ?? [], other[at] ?? []]);
}

/**
 * A number that only one description of a figure mentions is a choice of words. When each has one that the other
 * lacks, they have probably read a label differently.
 */
function figureMismatches(first: Block[], second: Block[]): Mismatch[] {
  const numbers = (blocks: Block[]) => {
    const prose = blocks.flatMap((block) => (block.type === "figure" && !block.table ? block.sentences : []));
    const tokens = prose.flatMap((phrase) => phraseTokens(phrase)).filter(({ kind }) => kind === "number");
    return new Map(tokens.map((token) => [token.key, token]));
  };
  const [one, other] = [numbers(first), numbers(second)];
  const rivals = [...other.values()].filter(({ key }) => !one.has(key));
  return [...one.values()]
    .filter(({ key }) => !other.has(key))
    .slice(0, rivals.length)
    .map((token, at) => [[token], rivals.slice(at, at + 1)]);
}

/** A description opens with one sentence of the model's own, on the kind of material. */
const hasOpening = (blocks: Block[]) =>
  blocks.length > 1 && blocks[0]?.type === "paragraph" && blocks[0].sentences.length === 1;

/** Figures come last, since one reading may describe them in place and the other after the text. */
function pageTokens(blocks: Block[]): Token[] {
  const isFigure = (block: Block) => block.type === "figure";
  return [...blocks.filter((block) => !isFigure(block)), ...blocks.filter(isFigure)].flatMap(blockTokens);
}

function textMismatches(first: Block[], second: Block[]): Mismatch[] {
  const [one, other] = [pageTokens(first), pageTokens(second)];
  if (spelling(one) === spelling(other)) return [];
  if (!hasOpening(first) || !hasOpening(second)) return mismatches(one, other);
  const openings = [first[0]?.sentences[0], second[0]?.sentences[0]];
  const counts = ({ kind, phrase }: Token) => kind !== "word" || !openings.includes(phrase);
  return mismatches(one.filter(counts), other.filter(counts));
}

const written = (tokens: Token[]) =>
  tokens[0]?.phrase.text.slice(tokens[0].start, tokens[tokens.length - 1]?.end) ?? "";

/** Where two independent readings of a page differ: numbers and signs first, then words, each in page order. */
export function compareReadings(first: Block[], second: Block[]): Difference[] {
  const all = [
    ...textMismatches(first, second).flatMap(sentenceBySentence),
    ...figureMismatches(first, second),
  ];
  const languages = new Map(
    [...second, ...first].flatMap(({ sentences, language }) => sentences.map(({ text }) => [text, language])),
  );
  const onlyWords = (mismatch: Mismatch) => mismatch.flat().every(({ kind }) => kind === "word");
  return [...all.filter((mismatch) => !onlyWords(mismatch)), ...all.filter(onlyWords)].map(([one, other]) => {
    const sentence = (one[0] ?? other[0])?.sentence ?? "";
    return { first: written(one), second: written(other), sentence, language: languages.get(sentence) };
  });
}
