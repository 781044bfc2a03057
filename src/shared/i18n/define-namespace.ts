type Messages = { [key: string]: string | Messages };

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

type ChineseMessages<English> = {
  [Key in keyof English as WithoutPluralSuffix<Key>]: English[Key] extends string
    ? string
    : ChineseMessages<English[Key]>;
};

/**
 * Declares one namespace in both languages; a missing or extra Chinese key is a type error.
 *
 * An English plural pair (`tripCount_one`, `tripCount_other`) has one Chinese key without a suffix
 * (`tripCount`). Hermes lacks Intl.PluralRules, so i18next applies the English rule to every language
 * there, and only the unsuffixed key matches under both rules.
 */
export function defineNamespace<const English extends Messages>(namespace: {
  en: English;
  'zh-TW': NoInfer<ChineseMessages<English>>;
}): { en: English; 'zh-TW': ChineseMessages<English> } {
  return namespace;
}
