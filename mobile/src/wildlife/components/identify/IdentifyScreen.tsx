import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { NavigationHeader } from "@/ui/Header";
import { navigateBack } from "@/ui/navigateBack";
import { useHardwareBack } from "@/ui/useHardwareBack";

import { type Answers, type Question, QUESTIONS } from "../../answers";
import { QuestionStep } from "./QuestionStep";
import { ResultsStep } from "./ResultsStep";

const RESULTS_STEP_INDEX = QUESTIONS.length;

export function IdentifyScreen(): ReactElement {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<Answers>({});
  const [stepIndex, setStepIndex] = useState(0);
  // A question that was reopened from the results returns to them in either direction.
  const [isEditing, setIsEditing] = useState(false);
  const hasPreviousStep = stepIndex < RESULTS_STEP_INDEX && (isEditing || stepIndex > 0);

  function changeStep(offset: 1 | -1): void {
    setStepIndex(isEditing ? RESULTS_STEP_INDEX : stepIndex + offset);
  }

  function editAnswer(question: Question): void {
    setIsEditing(true);
    setStepIndex(QUESTIONS.indexOf(question));
  }

  function restartQuestions(): void {
    setAnswers({});
    setIsEditing(false);
    setStepIndex(0);
  }

  useHardwareBack(hasPreviousStep, () => changeStep(-1));
  const header = (
    <NavigationHeader
      title={t("wildlife.identify.title")}
      onBack={hasPreviousStep ? () => changeStep(-1) : navigateBack}
    />
  );

  if (stepIndex === RESULTS_STEP_INDEX) {
    return (
      <ResultsStep
        header={header}
        answers={answers}
        onEdit={editAnswer}
        onRestart={restartQuestions}
      />
    );
  }
  return (
    <QuestionStep
      key={stepIndex}
      header={header}
      question={QUESTIONS[stepIndex]}
      answers={answers}
      onAnswer={(answer) => setAnswers({ ...answers, ...answer })}
      onNext={() => changeStep(1)}
    />
  );
}
