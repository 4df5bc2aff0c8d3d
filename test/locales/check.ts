const PLURAL = /_(zero|one|two|few|many|other)$/;

export const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

export const withoutPlural = (key) => key.replace(PLURAL, "");

const placeholders = (text) => (text.match(/{{.*?}}|[{}]/g) ?? []).sort();

/** What is wrong with a translation: missing and extra keys, plural forms and placeholders. */
export function faultsOf(language, translation, english) {
  const rules = new Intl.PluralRules(language);
  const numbersIn = (form) =>
    Array.from({ length: 200 }, (_, count) => rules.select(count)).filter((each) => each === form);
  const wanted = new Map(
    flatten(english).flatMap(([key, text]) =>
      PLURAL.test(key)
        ? rules.resolvedOptions().pluralCategories.map((form) => [`${withoutPlural(key)}_${form}`, text])
        : [[key, text]],
    ),
  );
  const texts = new Map(flatten(translation));
  const faults = [...texts.keys()].filter((key) => !wanted.has(key)).map((key) => `extra: ${key}`);
  for (const [key, source] of wanted) {
    const text = texts.get(key);
    // A form that stands for one number alone, as Arabic's dual does, may say it in words.
    const optional = numbersIn(PLURAL.exec(key)?.[1]).length === 1 ? "{{count, number}}" : null;
    const needed = (from) => String(placeholders(from).filter((name) => name !== optional));
    if (!text?.trim()) faults.push(`missing: ${key}`);
    else if (needed(text) !== needed(source)) faults.push(`placeholders: ${key}`);
    else if (language !== "en" && text === source && /(\p{L}+ ){3}/u.test(text))
      faults.push(`English: ${key}`);
  }
  return faults;
}
