import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LANGUAGES } from "@/contract/languages";
import { gapAfter } from "@/contract/plainText";
import { splitSentences } from "@/server/services/reading/sentences";

/** A bar marks each end. */
const SAMPLES = {
  ar: "قال د. أحمد مرحبا.|كيف حالك؟|أنا بخير.",
  bn: "আমি ভাত খাই।|তুমি কী খাও?",
  cs: "Přijel např. Petr.|Bylo 3. května.",
  da: "Tag f.eks. Danmark.|Det er 3. maj.",
  de: "Am 3. Oktober ist z. B. Feiertag.|Die Antwort ist 12.|Das gilt bzw. Galt immer.",
  el: "Τι κάνεις;|Είμαι καλά.",
  en: 'Dr. Lee got 3.14, e.g. Pi.|See Fig. 2 on p. 4.|"Why?" she asked.|J. K. Rowling said "No."|So 5! = 120.|mRNA is short.|Ng et al. (2020) agree.',
  es: "La Sra. Gómez llegó.|¿Cómo está?|¡Bien!",
  fa: "حال شما چطور است؟|من خوبم.",
  fi: "Ota esim. Suomi.|Se on maa.",
  fr: "M. Dupont dit « Bonjour ! »|Ça va ?|Oui.",
  he: "שלום לכולם.|מה שלומכם?",
  hi: "डॉ. शर्मा आए।|आप कैसे हैं?",
  hr: "To je npr. Zagreb.|On je grad.",
  hu: "Ez pl. Budapest.|Szép város.",
  id: "Bpk. Budi datang.|Dia guru.",
  it: "Il dott. Rossi è qui.|È tardi.",
  ja: "これは本です。|「はい。」と言った。|本当？|そうです！",
  ko: "안녕하세요.|값은 3.14입니다.",
  ms: "En. Ali datang.|Dia guru.",
  nb: "Ta f.eks. Norge.|Det er et land.",
  nl: "Neem bijv. Delft.|Het is klein.",
  pl: "To np. Kraków.|Jest piękny.",
  "pt-BR": "O Sr. Silva chegou.|É tarde.",
  ro: "Dl. Pop a venit.|Este târziu.",
  ru: "А. С. Пушкин жил на ул. Мойке.|Он поэт.",
  sk: "Je to napr. Nitra.|Je pekná.",
  sv: "Ta t.ex. Lund.|Det är en stad.",
  ta: "திரு. குமார் வந்தார்.|அவர் ஆசிரியர்.",
  th: "สวัสดีครับ|พืชสร้างอาหารด้วยการสังเคราะห์แสง และปล่อยออกซิเจน 2 ส่วน|เด็ก ๆ ชอบเรียน",
  tr: "Bu 2. Dünya Savaşı idi.|Çok uzun sürdü.",
  uk: "Це вул. Шевченка.|Вона довга.",
  ur: "یہ کتاب ہے۔|آپ کیسے ہیں؟",
  vi: "TS. Nam đã đến.|Ông ấy dạy toán.",
  "zh-Hans": "圆周率是3.14。|你知道吗？|知道！",
  "zh-Hant": "他說：「你好。」|我們走吧。",
};

for (const language of LANGUAGES)
  test(`sentences in ${language}`, () => {
    const sentences = SAMPLES[language].split("|");
    assert.deepEqual(
      splitSentences(sentences.map((text) => text + gapAfter(text)).join(""), language),
      sentences,
    );
  });

test("a run without an end is cut at a clause, else at a space, and never inside a character", () => {
  const clauses = splitSentences("and then it went on, ".repeat(99), "en");
  assert.ok(clauses.length > 5 && clauses.every((clause) => clause.endsWith(",")));
  assert.ok(splitSentences("word ".repeat(500), "en").every((run) => /^word( word){0,60}$/.test(run)));
  for (const unit of ["😀", "e\u0301", "ภาษาไทย", "光合作用"]) {
    const text = `x${unit.repeat(600)}`;
    const runs = splitSentences(text, "en");
    assert.equal(runs.join(""), text);
    assert.ok(runs.every((run) => run.length <= 300 && run.isWellFormed() && !/^\p{M}/u.test(run)));
  }
});

test("nothing but white space is lost", () => {
  const unit = fc.constantFrom(...'aB3.?!。 \n"»«)*ก;α', "Dr", "words ");
  const squeezed = (text) => text.replace(/\s/g, "");
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 400, size: "max" }),
      fc.constantFrom(...LANGUAGES),
      (text, language) => {
        const sentences = splitSentences(text, language);
        assert.equal(squeezed(sentences.join("")), squeezed(text));
        assert.ok(
          sentences.every((sentence) => sentence && sentence === sentence.trim() && sentence.length < 320),
        );
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});
