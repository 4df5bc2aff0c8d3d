import { SPOKEN_SIGN } from "./marks";

const MARKUP = /[\\`*_~[<>&|$#=]/g;
const LINE_MARKER = /^([^\S\r\n]*)([-+•◦▪])/gm;

const entity = (sign: string) => `&#${sign.charCodeAt(0)};`;

/** Markdown that is read as exactly `text`, white space aside. */
export const escapeText = (text: string): string =>
  text
    .replace(MARKUP, entity)
    .replace(SPOKEN_SIGN, entity)
    .replace(LINE_MARKER, (_, indent: string, sign: string) => indent + entity(sign));
