import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { getMonthName } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { ScrollScreen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { useAnnouncement } from "@/ui/useAnnouncement";

import type { Answers, Question } from "../../answers";
import { useCurrentMonth } from "../../hooks/useCurrentMonth";
import { useNearestArea } from "../../hooks/useNearestArea";
import { rankSpecies } from "../../rankSpecies";
import { openUnidentifiedReport } from "../../speciesRoutes";
import { AnswerSummary } from "./AnswerSummary";
import { CandidateRow } from "./CandidateRow";

interface ResultsStepProps {
  header: ReactElement;
  answers: Answers;
  onEdit: (question: Question) => void;
  onRestart: () => void;
}

export function ResultsStep({
  header,
  answers,
  onEdit,
  onRestart,
}: ResultsStepProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const month = useCurrentMonth();
  const area = useNearestArea();
  const candidates = rankSpecies(useContent().species, answers, { month, areaId: area?.id });
  const monthName = getMonthName(month, "long", useLanguage());
  const monthAndArea = area ? `${monthName}, ${getText(area, "name")}` : monthName;
  const title = t(
    candidates.length > 0 ? "wildlife.identify.results" : "wildlife.identify.noMatches.title",
  );
  const restartAction = { label: t("wildlife.identify.startAgain"), onPress: onRestart };
  useAnnouncement(title);

  if (candidates.length === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="binoculars"
          title={title}
          message={t("wildlife.identify.noMatches.message")}
          action={restartAction}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <Section title={title}>
        <AppText variant="secondary" color="textSecondary">
          {t("wildlife.identify.rankedFor", { monthAndArea })}
        </AppText>
        {candidates.map((candidate, index) => (
          <CandidateRow
            key={candidate.species.id}
            candidate={candidate}
            isBestMatch={index === 0}
            month={month}
          />
        ))}
      </Section>
      <AnswerSummary answers={answers} onEdit={onEdit} />
      <Banner
        icon="camera-plus-outline"
        title={t("wildlife.identify.noneOfThese.title")}
        message={t("wildlife.identify.noneOfThese.message")}
        action={{
          label: t("wildlife.detail.report"),
          onPress: openUnidentifiedReport,
        }}
      />
      <Button variant="text" icon="restart" {...restartAction} />
    </ScrollScreen>
  );
}
