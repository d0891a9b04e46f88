import { createInstance } from "i18next";

import { cy } from "../../mobile/src/i18n/cy";
import { en } from "../../mobile/src/i18n/en";

/** Returns the app's `t` function for `language`, so that one script can drive a screen in both. */
export function createTranslator(language) {
  return createInstance().init({
    lng: language,
    resources: { en: { translation: en }, cy: { translation: cy } },
    interpolation: { escapeValue: false },
  });
}
