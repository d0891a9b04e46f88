import {
  type Bilingual,
  getLocalizedText,
  getOtherLanguage,
  type Language,
} from "@glannau/core/content/localizedText";

import { useLanguage } from "@/i18n/i18n";

type GetContentText = <Field extends string>(
  item: Bilingual<NoInfer<Field>>,
  field: Field,
) => string;

/** Returns the marker, "EN" or "CY", of text that is shown because `language` is missing. */
export function getFallbackMarker(language: Language): string {
  return getOtherLanguage(language).toUpperCase();
}

/**
 * Returns a reader of bilingual fields for string props, such as a row's title. Text in the other
 * language ends with "(EN)" or "(CY)". Where an element fits, use `ContentText`.
 */
export function useContentText(): GetContentText {
  const language = useLanguage();
  return (item, field) => {
    const { text, isFallback } = getLocalizedText(item, field, language);
    return isFallback ? `${text} (${getFallbackMarker(language)})` : text;
  };
}
