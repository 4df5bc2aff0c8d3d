import { chooseVoice, regionOf, voiceMenu } from "@/utils/voices";

const voice = (language, name = `voice of ${language}`) => ({ id: `id ${language}`, name, language });
const installed = "en-AU en-GB en-US es-ES es-US fr-CA fr-FR iw-IL pt-PT pt-BR yue-HK zh-TW zh-CN"
  .split(" ")
  .map((tag) => voice(tag));

test.each([
  ["en", [], "en-US"],
  ["en", ["de-DE", "en-GB"], "en-GB"],
  ["fr", [], "fr-FR"],
  ["he", [], "iw-IL"],
  ["es", ["es-ES"], "es-ES"],
  ["es", ["es-CO"], "es-US"],
  ["pt-BR", [], "pt-BR"],
  ["pt-BR", ["pt-PT"], "pt-PT"],
  ["zh-Hans", [], "zh-CN"],
  ["zh-Hant", [], "zh-TW"],
  ["zh-Hant", ["zh-Hant-HK"], "yue-HK"],
])("%s on a phone set to %j is read as %s", (language, phone, tag) => {
  expect(chooseVoice(language, installed, {}, phone)).toEqual({ language: tag });
});

test("the chosen voice reads every region of its language, until it is uninstalled", () => {
  expect(chooseVoice("en-US", installed, { en: "id en-AU" }, [])).toEqual({
    language: "en-AU",
    voice: "id en-AU",
  });
  expect(chooseVoice("en", installed, { en: "removed" }, [])).toEqual({ language: "en-US" });
  expect(chooseVoice("ta", installed, {}, [])).toBeNull();
});

test("voices that have only an id for a name are numbered, whatever order the phone lists them in", () => {
  const voices = [
    voice("en-US", "id en-US"),
    voice("fr-FR"),
    voice("en-AU", "Karen"),
    voice("en-GB", "id en-GB"),
  ];
  const menu = voiceMenu("en", voices, (number) => `Voice ${number}`);
  expect(menu.map((entry) => `${entry.name}, ${regionOf(entry)}`)).toEqual([
    "Karen, AU",
    "Voice 2, GB",
    "Voice 3, US",
  ]);
});
