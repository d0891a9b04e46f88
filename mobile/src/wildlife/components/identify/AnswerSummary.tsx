import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardList } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";

import { type Answers, type Question, QUESTIONS } from "../../answers";
import { AnswerThumbnail } from "./AnswerThumbnail";

interface AnswerSummaryProps {
  answers: Answers;
  onEdit: (question: Question) => void;
}

export function AnswerSummary({ answers, onEdit }: AnswerSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { kind, setting, sizeClass, colours } = answers;
  const answerLabels: Record<Question, string | undefined> = {
    kind: kind && t(`wildlife.identify.kinds.${kind}`),
    setting: setting && t(`wildlife.identify.settings.${setting}`),
    sizeClass: sizeClass && t(`wildlife.identify.sizeRanges.${sizeClass}`),
    colours: colours?.map((colour) => t(`wildlife.identify.colours.${colour}`)).join(", "),
  };
  return (
    <Section title={t("wildlife.identify.yourAnswers")}>
      <CardList>
        {QUESTIONS.map((question) => (
          <ListRow
            key={question}
            leading={<AnswerThumbnail question={question} answers={answers} />}
            title={t(`wildlife.identify.questionNames.${question}`)}
            subtitle={answerLabels[question] ?? t("wildlife.identify.skipped")}
            trailing={<Icon name="pencil-outline" />}
            onPress={() => onEdit(question)}
          />
        ))}
      </CardList>
    </Section>
  );
}
