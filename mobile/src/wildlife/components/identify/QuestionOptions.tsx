import { SPECIES_KINDS } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Answers, type Question, SETTINGS } from "../../answers";
import { ColourOptions } from "./ColourOptions";
import { getSettingIllustrationId, KIND_ILLUSTRATION_IDS } from "./optionArtwork";
import { PictureOptions } from "./PictureOptions";
import { SizeOptions } from "./SizeOptions";

interface QuestionOptionsProps {
  question: Question;
  answers: Answers;
  /** Receives the answer to `question` alone. */
  onAnswer: (answer: Answers) => void;
}

export function QuestionOptions({
  question,
  answers,
  onAnswer,
}: QuestionOptionsProps): ReactElement {
  const { t } = useTranslation();
  switch (question) {
    case "kind":
      return (
        <PictureOptions
          values={SPECIES_KINDS}
          selectedValue={answers.kind}
          maxColumnCount={3}
          getLabel={(kind) => t(`wildlife.identify.kinds.${kind}`)}
          getIllustrationId={(kind) => KIND_ILLUSTRATION_IDS[kind]}
          onSelect={(kind) => onAnswer({ kind })}
        />
      );
    case "setting":
      return (
        <PictureOptions
          values={SETTINGS}
          selectedValue={answers.setting}
          maxColumnCount={2}
          getLabel={(setting) => t(`wildlife.identify.settings.${setting}`)}
          getIllustrationId={getSettingIllustrationId}
          onSelect={(setting) => onAnswer({ setting })}
        />
      );
    case "sizeClass":
      return (
        <SizeOptions
          selectedSizeClass={answers.sizeClass}
          onSelect={(sizeClass) => onAnswer({ sizeClass })}
        />
      );
    case "colours":
      return (
        <ColourOptions
          selectedColours={answers.colours}
          onChange={(colours) => onAnswer({ colours })}
        />
      );
  }
}
