import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { openSpecies } from "@/ui/openSpecies";

import type { Candidate } from "../../rankSpecies";
import { SpeciesRow } from "../SpeciesRow";

const VISIBLE_FIELD_MARK_COUNT = 2;

interface CandidateRowProps {
  candidate: Candidate;
  isBestMatch: boolean;
  /** From 1 to 12. */
  month: number;
}

export function CandidateRow({
  candidate: { species, mismatches },
  isBestMatch,
  month,
}: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const summary = species.fieldMarks
    .slice(0, VISIBLE_FIELD_MARK_COUNT)
    .map((fieldMark) => `${getText(fieldMark, "text")}.`)
    .join(" ");
  const questions = mismatches
    .map((question) => t(`wildlife.identify.questionNames.${question}`).toLowerCase())
    .join(", ");
  const isOutOfSeason = species.months.length > 0 && !species.months.includes(month);
  const caveats = [
    mismatches.length > 0 && t("wildlife.identify.mismatches", { questions }),
    isOutOfSeason && t("wildlife.identify.outOfSeason"),
  ].filter((caveat) => caveat !== false);

  return (
    <SpeciesRow
      species={species}
      isProminent={isBestMatch}
      label={[getText(species, "name"), ...caveats, summary].join(". ")}
      onPress={() => openSpecies(species.id)}
    >
      <AppText variant="secondary" color="textSecondary">
        {summary}
      </AppText>
      {caveats.map((caveat) => (
        <AppText key={caveat} variant="captionStrong" color="warning">
          {caveat}
        </AppText>
      ))}
    </SpeciesRow>
  );
}
