import { SPOKEN_SIGN } from "./marks";

const MARKUP = /[\\`*_~[&|$#]|<(?=[a-z/]{2}|[a-z]>)/g;
const LINE_MARKER = /^([^\S\r\n]*)([-+=•◦▪・])/gm;

const entity = (sign: string) => `&#${sign.charCodeAt(0)};`;

/** Markdown that is read as `text`, except that signs which voices skip, as in `x < 3`, are put into words. */
export const escapeMarkup = (text: string): string =>
  text
    .replace(MARKUP, entity)
    .replace(/[<>]/g, "\\$&")
    .replace(LINE_MARKER, (_, indent: string, sign: string) => indent + entity(sign));

/** Markdown that is read as exactly `text`, white space aside. */
export const escapeText = (text: string): string =>
  escapeMarkup(text)
    .replace(/\\?([<>=^])/g, (_, sign: string) => entity(sign))
    .replace(SPOKEN_SIGN, entity);
