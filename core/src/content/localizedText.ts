export const LANGUAGES = ["cy", "en"] as const;

export type Language = (typeof LANGUAGES)[number];

/** An object that holds `Field` in both languages, such as `nameEn` and `nameCy`. */
export type Bilingual<Field extends string> = Readonly<Record<`${Field}En` | `${Field}Cy`, string>>;

export interface LocalizedText {
  text: string;
  /** True if the requested language is missing and `text` is in the other one. */
  isFallback: boolean;
}

export function getOtherLanguage(language: Language): Language {
  return language === "en" ? "cy" : "en";
}

/** Returns `field` of `item` in `language`, or in the other language if that translation is blank. */
export function getLocalizedText<Field extends string>(
  item: Bilingual<NoInfer<Field>>,
  field: Field,
  language: Language,
): LocalizedText {
  const translations = { en: item[`${field}En`].trim(), cy: item[`${field}Cy`].trim() };
  if (translations[language] !== "") return { text: translations[language], isFallback: false };

  const fallbackText = translations[getOtherLanguage(language)];
  return { text: fallbackText, isFallback: fallbackText !== "" };
}
