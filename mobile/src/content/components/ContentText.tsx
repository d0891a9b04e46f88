import { type Bilingual, getLocalizedText } from "@glannau/core/content/localizedText";
import type { ReactElement } from "react";

import { useLanguage } from "@/i18n/i18n";
import { AppText, type AppTextProps } from "@/ui/AppText";

import { getFallbackMarker } from "../useContentText";

interface ContentTextProps<Field extends string> extends Omit<AppTextProps, "children"> {
  item: Bilingual<NoInfer<Field>>;
  field: Field;
}

/** Shows a bilingual field in the app's language, or in the other one with a small marker. */
export function ContentText<Field extends string>({
  item,
  field,
  ...textProps
}: ContentTextProps<Field>): ReactElement | null {
  const language = useLanguage();
  const { text, isFallback } = getLocalizedText(item, field, language);
  if (text === "") return null;
  return (
    <AppText {...textProps}>
      {text}
      {isFallback && (
        <AppText variant="captionStrong" color="textSecondary">
          {` (${getFallbackMarker(language)})`}
        </AppText>
      )}
    </AppText>
  );
}
