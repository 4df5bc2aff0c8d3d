// Hermes has only these parts of Intl, so code that leans on another fails here as it would on a phone.
const IN_HERMES = ["Collator", "NumberFormat", "DateTimeFormat", "getCanonicalLocales"];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!IN_HERMES.includes(name)) delete Intl[name];
}
