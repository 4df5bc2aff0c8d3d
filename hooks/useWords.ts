import type { ParseKeys, TFunction } from "i18next";
import { useTranslation } from "react-i18next";

/** What a screen reader says for a control. */
export interface Words {
  label: string;
  hint: string;
}

type Holder<Key, Leaf extends string> = Key extends `${infer Parent}.${Leaf}` ? Parent : never;

/** A key that has both a label and a hint under it. */
type ControlKey = Holder<ParseKeys, "label"> & Holder<ParseKeys, "hint">;

type Translate = (key: string, values?: Record<string, string | number>) => string;

export function useWords(): {
  t: TFunction;
  words(key: ControlKey, values?: Record<string, string | number>): Words;
} {
  const { t } = useTranslation();
  const translate = t as Translate;
  return {
    t,
    words: (key, values) => ({
      label: translate(`${key}.label`, values),
      hint: translate(`${key}.hint`, values),
    }),
  };
}
