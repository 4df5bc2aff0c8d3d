import type { TFunction } from "i18next";
import type { Failure } from "./failure";
import { appLanguageFor } from "./languages";
import type { ItemRecord } from "./records/items";

export function failureText(t: TFunction, { error, reason, message, retryAfter = 0 }: Failure): string {
  // Only the relay's daily ceilings ask for so long a wait.
  if (error === "busy" && retryAfter > 3600) return t("errors.busy_today");
  if (error === "refused" && message) return message;
  return t(`errors.${reason ?? error}`);
}

export const titleOf = (t: TFunction, { title }: Pick<ItemRecord, "title">) => title || t("items.untitled");

/** In the app's language. Hermes cannot name a language that the app lacks, so that one keeps its code. */
export function languageName(t: TFunction, tag: string): string {
  const language = appLanguageFor(tag);
  return language ? t(`languages.${language}`) : tag;
}

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Making a formatter is slow on Hermes, and a list needs the same one for every row. */
function formatDate(date: Date, language: string, options: Intl.DateTimeFormatOptions): string {
  const key = language + JSON.stringify(options);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(language, options);
  dateFormats.set(key, format);
  return format.format(date);
}

const TIME = { hour: "numeric", minute: "2-digit" } as const;

/** "January 6, 2027 at 9:12 AM". */
export const fullDateText = (language: string, iso: string) =>
  formatDate(new Date(iso), language, { year: "numeric", month: "long", day: "numeric", ...TIME });

/** "Today, 9:12 AM", or "January 6", with the year if it is another. */
export function dateText(t: TFunction, language: string, iso: string, now = new Date()): string {
  const date = new Date(iso);
  if (date.toDateString() === now.toDateString())
    return t("time.today", { time: formatDate(date, language, TIME) });
  const year = date.getFullYear() === now.getFullYear() ? undefined : "numeric";
  return formatDate(date, language, { year, month: "long", day: "numeric" });
}

function split(totalSeconds: number) {
  const whole = Math.max(0, Math.floor(totalSeconds));
  return { hours: Math.floor(whole / 3600), minutes: Math.floor(whole / 60) % 60, seconds: whole % 60 };
}

/** For the ear: "1 hour 28 minutes", or "12 minutes 40 seconds". */
export function durationText(t: TFunction, totalSeconds: number): string {
  const parts = split(totalSeconds);
  const units = (parts.hours ? (["hours", "minutes"] as const) : (["minutes", "seconds"] as const)).filter(
    (unit) => parts[unit] > 0,
  );
  return (
    units.map((unit) => t(`time.${unit}`, { count: parts[unit] })).join(" ") ||
    t("time.seconds", { count: 0 })
  );
}

/** For the eye: "12:40" or "1:28:05", in the language's digits. */
export function clockText(t: TFunction, totalSeconds: number): string {
  const { hours, minutes, seconds } = split(totalSeconds);
  const digits = (value: number) => t("common.number", { value });
  const padded = (value: number) => (value < 10 ? digits(0) : "") + digits(value);
  return (hours ? [digits(hours), padded(minutes)] : [digits(minutes)]).concat(padded(seconds)).join(":");
}
