import "intl-pluralrules";
import { readdirSync, readFileSync } from "node:fs";
import { LANGUAGES } from "@/contract/languages";
import { loadLocale } from "@/locales";
import english from "@/locales/en.json";
import { launch, settled } from "@/test/support/launch";
import { clockText, durationText } from "@/utils/wording";
import { faultsOf, flatten, withoutPlural } from "./check";

test.each(LANGUAGES)("%s has every key, placeholder and plural form, and no other", async (language) => {
  expect(faultsOf(language, await loadLocale(language), english)).toEqual([]);
});

test("the check finds each kind of fault", () => {
  const source = {
    a: "Hi {{name}}",
    b: "Bye",
    n_one: "{{count, number}} cat",
    n_other: "{{count, number}} cats",
  };
  const polish = {
    a: "Hej {{imię}}",
    c: "Nic",
    n_one: "kot",
    n_few: "koty",
    n_other: "{{count, number}} kota",
  };
  expect(faultsOf("pl", polish, source)).toEqual([
    "extra: c",
    "placeholders: a",
    "missing: b",
    "placeholders: n_few",
    "missing: n_many",
  ]);
});

test("every key is used", () => {
  const source = ["app", "components", "hooks", "services", "utils"]
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");
  const patterns = [...source.matchAll(/"(\w+\.[\w.]+)"|`(\w+\.(?:[\w.]|\$\{[^}]*\})+)`/g)].map(
    ([, plain, template]) => {
      const key = (plain ?? template)
        .replace(/\$\{[^}]*\}/g, "*")
        .replaceAll(".", "\\.")
        .replaceAll("*", "[\\w-]+");
      return new RegExp(`^${key}(\\.label|\\.hint)?$`);
    },
  );
  // These are read from the file itself: by the native configuration, and when the app cannot start.
  patterns.push(/^permissions\./, /^crash\.launch$/);
  const keys = flatten(english).map(([key]) => withoutPlural(key));
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test("only the language in use is loaded, and plurals and digits follow it", async () => {
  const { t, translator, settings } = await launch({ settings: { appLanguage: "ru" } });
  expect(Object.keys(translator.store.data)).toEqual(["ru"]);
  expect([60, 120, 300, 1260].map((seconds) => durationText(t, seconds))).toEqual([
    "1 минута",
    "2 минуты",
    "5 минут",
    "21 минута",
  ]);
  await settled(await settings.update({ appLanguage: "fa" }));
  expect(clockText(t, 725)).toBe("۱۲:۰۵");
});
