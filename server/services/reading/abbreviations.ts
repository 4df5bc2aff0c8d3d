const words = (list: string) => new Set(list.split(" "));

/** Abbreviations that a name or a noun follows, so that a capital after them starts no sentence. */
const EVERYWHERE = words("dr prof mr mrs vs cf e.g i.e");

const BY_LANGUAGE = new Map(
  Object.entries({
    bn: "ডা ডাঃ মো",
    cs: "např tzv tj resp mgr ing doc mudr sv str popř",
    da: "f.eks bl.a dvs hr fr ca jf evt",
    de: "bzw ca vgl ggf evtl inkl sog bspw hr fr st zzgl engl z.b d.h u.a griech",
    el: "π.χ δηλ βλ καθ δρ",
    en: "st mt jr sr rev gen capt lt sgt approx incl viz u.s",
    es: "sr sra srta dra ud uds ej aprox lic ing ee",
    fi: "esim mm ns ks tri",
    fr: "mme mlle mm pr st ste ex env",
    hi: "डॉ प्रो पं",
    hr: "npr tj tzv sv gđa",
    hu: "pl ill kb ún id ifj",
    id: "bpk ir drs jl mis",
    it: "sig dott es ing avv",
    ms: "en pn tn cth",
    nb: "f.eks bl.a dvs hr ca jf evt",
    nl: "bijv bv dhr mevr ca o.a d.w.z ir drs",
    pl: "np tzw tj tzn mgr inż św ul m.in",
    pt: "sr sra dra profa ex aprox av",
    ro: "dl dna ex sf str aprox",
    ru: "т.е т.к напр проф акад ул им св см",
    sk: "napr tzv tj resp mgr ing doc sv",
    sv: "t.ex bl.a dvs ca s.k jfr",
    ta: "திரு திருமதி எ.கா",
    tr: "doç örn sn bkz yrd av",
    uk: "напр проф акад вул ім св див",
    vi: "ts gs pgs ths tp",
  }).map(([language, list]) => [language, words(list)]),
);

/** These end a sentence unless a number follows. */
const BEFORE_A_NUMBER = words(
  "al no nr fig figs eq eqs ch chap sec vol pp ex art ca abb kap pág pag cap str rys obr ok рис стр гл jan feb mar apr aug sep sept oct nov dec",
);

export function isAbbreviation(word: string, language: string): boolean {
  const lower = word.toLowerCase();
  return word === "Ms" || EVERYWHERE.has(lower) || Boolean(BY_LANGUAGE.get(language)?.has(lower));
}

export const comesBeforeNumber = (word: string) => BEFORE_A_NUMBER.has(word.toLowerCase());
