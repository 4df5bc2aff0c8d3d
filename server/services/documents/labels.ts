import { baseLanguage, type Language, LANGUAGES } from "@/contract/languages";
import type { Part } from "./parsed";

/** The only words that the relay adds to a document. They are model-translated. */
const LABELS: Record<Language, [speakerNotes: string, unreadPicture: string]> = {
  ar: ["ملاحظات المتحدث", "توجد هنا صورة تعذّرت قراءتها."],
  bn: ["বক্তার নোট", "এখানে একটি ছবি পড়া যায়নি।"],
  cs: ["Poznámky přednášejícího", "Obrázek na tomto místě se nepodařilo přečíst."],
  da: ["Talernoter", "Et billede her kunne ikke læses."],
  de: ["Sprechernotizen", "Ein Bild an dieser Stelle konnte nicht gelesen werden."],
  el: ["Σημειώσεις ομιλητή", "Δεν ήταν δυνατή η ανάγνωση μιας εικόνας εδώ."],
  en: ["Speaker notes", "A picture here could not be read."],
  es: ["Notas del orador", "Aquí hay una imagen que no se pudo leer."],
  fa: ["یادداشت‌های سخنران", "تصویری در اینجا خوانده نشد."],
  fi: ["Puhujan muistiinpanot", "Tässä olevaa kuvaa ei voitu lukea."],
  fr: ["Notes du présentateur", "Une image à cet endroit n’a pas pu être lue."],
  he: ["הערות הדובר", "לא ניתן היה לקרוא תמונה שמופיעה כאן."],
  hi: ["वक्ता के नोट्स", "यहाँ एक चित्र पढ़ा नहीं जा सका।"],
  hr: ["Bilješke govornika", "Sliku na ovom mjestu nije bilo moguće pročitati."],
  hu: ["Előadói jegyzetek", "Az itt lévő képet nem sikerült beolvasni."],
  id: ["Catatan pembicara", "Gambar di sini tidak dapat dibaca."],
  it: ["Note del relatore", "Qui c’è un’immagine che non è stato possibile leggere."],
  ja: ["発表者ノート", "ここにある画像は読み取れませんでした。"],
  ko: ["발표자 노트", "여기에 있는 그림을 읽을 수 없습니다."],
  ms: ["Nota penyampai", "Gambar di sini tidak dapat dibaca."],
  nb: ["Foredragsnotater", "Et bilde her kunne ikke leses."],
  nl: ["Sprekersnotities", "Een afbeelding op deze plek kon niet worden gelezen."],
  pl: ["Notatki prelegenta", "Nie udało się odczytać obrazu w tym miejscu."],
  "pt-BR": ["Anotações do apresentador", "Há aqui uma imagem que não pôde ser lida."],
  ro: ["Notele vorbitorului", "O imagine de aici nu a putut fi citită."],
  ru: ["Заметки докладчика", "Изображение в этом месте не удалось прочитать."],
  sk: ["Poznámky prednášajúceho", "Obrázok na tomto mieste sa nepodarilo prečítať."],
  sv: ["Talaranteckningar", "En bild här kunde inte läsas."],
  ta: ["பேச்சாளர் குறிப்புகள்", "இங்குள்ள ஒரு படத்தைப் படிக்க முடியவில்லை."],
  th: ["บันทึกของผู้บรรยาย", "ไม่สามารถอ่านรูปภาพตรงนี้ได้"],
  tr: ["Konuşmacı notları", "Buradaki bir resim okunamadı."],
  uk: ["Нотатки доповідача", "Зображення в цьому місці не вдалося прочитати."],
  ur: ["مقرر کے نوٹس", "یہاں ایک تصویر پڑھی نہیں جا سکی۔"],
  vi: ["Ghi chú của người thuyết trình", "Không đọc được một hình ảnh ở đây."],
  "zh-Hans": ["演讲者备注", "此处有一张图片无法读取。"],
  "zh-Hant": ["演講者備忘稿", "此處有一張圖片無法讀取。"],
};

function labelsFor(tag: string) {
  const base = baseLanguage(tag);
  const known = LANGUAGES.find((language) =>
    base === "zh"
      ? language === `zh-${new Intl.Locale(tag).maximize().script}`
      : baseLanguage(language) === base,
  );
  const [notes, picture] = LABELS[known ?? "en"];
  return { notes, picture, voice: known ? {} : { language: "en" } };
}

export function speakerNotes(language: string) {
  const { notes, voice } = labelsFor(language);
  return {
    kind: "blocks",
    blocks: [{ type: "heading", level: 2, ...voice, sentences: [{ text: notes }] }],
  } satisfies Part;
}

export function unreadPicture(language: string) {
  const { picture, voice } = labelsFor(language);
  return {
    kind: "blocks",
    blocks: [{ type: "figure", ...voice, sentences: [{ text: picture }] }],
  } satisfies Part;
}
