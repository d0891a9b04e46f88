import { type RefCallback, type RefObject, useRef } from "react";
import type { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

import type { FieldMessages } from "./useReportForm";

/** The form's sections from top to bottom, with the fields whose errors each shows. */
const SECTIONS = [
  { name: "subject", fields: ["subject", "count"] },
  { name: "location", fields: ["location", "observedAt"] },
  { name: "photos", fields: ["photoIds"] },
  { name: "notes", fields: ["notes"] },
  { name: "contact", fields: ["contactName", "contactEmail"] },
  { name: "consent", fields: ["consent"] },
] as const;

type SectionName = (typeof SECTIONS)[number]["name"];

interface ErrorScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the view that holds every section, at the top of the scroll view. */
  contentRef: RefObject<View | null>;
  registerSection: (name: SectionName) => RefCallback<View>;
  scrollToFirstError: (errors: FieldMessages) => void;
}

export function useErrorScroll(): ErrorScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const sectionViewsRef = useRef(new Map<SectionName, View | null>());
  const animated = !useReducedMotion();

  function scrollToSection(name: SectionName): void {
    if (contentRef.current === null) return;
    sectionViewsRef.current
      .get(name)
      ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y, animated }));
  }

  return {
    scrollRef,
    contentRef,
    registerSection: (name) => (view) => void sectionViewsRef.current.set(name, view),
    scrollToFirstError(errors) {
      const section = SECTIONS.find(({ fields }) => fields.some((field) => errors[field]));
      // The next frame, so that the content has grown by the height of the error messages.
      if (section) requestAnimationFrame(() => scrollToSection(section.name));
    },
  };
}
