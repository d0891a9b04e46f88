import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { ProgressBar } from "@/ui/ProgressBar";
import { ScrollScreen } from "@/ui/Screen";
import { useAnnouncement } from "@/ui/useAnnouncement";

import { type Answers, type Question, QUESTIONS } from "../../answers";
import { QuestionOptions } from "./QuestionOptions";

interface QuestionStepProps {
  header: ReactElement;
  question: Question;
  answers: Answers;
  onAnswer: (answer: Answers) => void;
  onNext: () => void;
}

export function QuestionStep({
  header,
  question,
  answers,
  onAnswer,
  onNext,
}: QuestionStepProps): ReactElement {
  const { t } = useTranslation();
  const questionNumber = QUESTIONS.indexOf(question) + 1;
  const progressLabel = t("wildlife.identify.progress", {
    questionNumber,
    questionCount: QUESTIONS.length,
  });
  const title = t(`wildlife.identify.questions.${question}`);
  const isMultiSelect = question === "colours";
  useAnnouncement(title);

  function submitAnswer(answer: Answers): void {
    onAnswer(answer);
    onNext();
  }

  const footer =
    isMultiSelect && answers.colours !== undefined ? (
      <Button label={t("wildlife.identify.showMatches")} onPress={onNext} />
    ) : (
      <Button
        variant="tonal"
        label={t("wildlife.identify.skip")}
        onPress={() => submitAnswer({ [question]: undefined })}
      />
    );

  return (
    <ScrollScreen header={header} footer={footer}>
      <ProgressBar label={progressLabel} fraction={questionNumber / QUESTIONS.length} />
      <View style={styles.heading}>
        <AppText aria-hidden variant="caption" color="textSecondary">
          {progressLabel}
        </AppText>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      </View>
      <QuestionOptions
        question={question}
        answers={answers}
        onAnswer={isMultiSelect ? onAnswer : submitAnswer}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
