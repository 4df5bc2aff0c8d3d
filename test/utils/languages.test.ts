import { LANGUAGES } from "@/contract/languages";
import { directionOf, isCalled, matchLanguage, ownName } from "@/utils/languages";

test.each([
  [["zh-TW"], "zh-Hant"],
  [["zh-Hant-HK"], "zh-Hant"],
  [["zh_HK"], "zh-Hant"],
  [["yue-HK"], "zh-Hant"],
  [["zh-Hans-HK"], "zh-Hans"],
  [["zh"], "zh-Hans"],
  [["pt-PT"], "pt-BR"],
  [["es-MX"], "es"],
  [["es-419"], "es"],
  [["no"], "nb"],
  [["nn-NO"], "nb"],
  [["iw-IL"], "he"],
  [["in-ID"], "id"],
  [["fil-PH", "ca-ES", "fr-CA", "de"], "fr"],
  [["sw-KE"], "en"],
  [[], "en"],
])("a phone set to %j gets %s", (preferred, language) => {
  expect(matchLanguage(preferred)).toBe(language);
});

test("four of the languages run from right to left", () => {
  expect(LANGUAGES.filter((language) => directionOf(language) === "rtl")).toEqual(["ar", "fa", "he", "ur"]);
});

const search = (query, localNames = {}) =>
  LANGUAGES.filter((language) => isCalled(language, localNames[language] ?? "", query));

test.each([
  ["espanol", ["es"]],
  [" CESTINA ", ["cs"]],
  ["tieng viet", ["vi"]],
  ["ελληνικα", ["el"]],
  ["中文", ["zh-Hans", "zh-Hant"]],
  ["Chinese (traditional)", ["zh-Hant"]],
  ["Farsi.", ["fa"]],
  ["klingon", []],
])("a search for %j finds %j", (query, found) => {
  expect(search(query)).toEqual(found);
});

test("a search also takes the name in the app's language, and every language's own", () => {
  expect(search("aleman", { de: "Alemán" })).toEqual(["de"]);
  expect(LANGUAGES.flatMap((language) => search(ownName(language)))).toEqual(LANGUAGES);
});
