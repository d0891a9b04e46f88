// Hermes has no Intl.PluralRules, and without it i18next applies English plural rules to Welsh.
import "intl-pluralrules";

import type { Language } from "@glannau/core/content/localizedText";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { proxy, useSnapshot } from "valtio";

import { runInBackground } from "@/logging/logFailure";

import { cy } from "./cy";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const current = proxy<{ language: Language }>({ language: "en" });

/** For code outside React, such as notifications. Components use `useTranslation`. */
export const i18n = createInstance().use(initReactI18next);

runInBackground(
  "initialise i18next",
  i18n.init({
    lng: current.language,
    resources: { en: { translation: en }, cy: { translation: cy } },
    initAsync: false,
    interpolation: { escapeValue: false },
  }),
);

export function getLanguage(): Language {
  return current.language;
}

export function useLanguage(): Language {
  return useSnapshot(current, { sync: true }).language;
}

export function setLanguage(language: Language): void {
  current.language = language;
  runInBackground("change the language", i18n.changeLanguage(language));
}
