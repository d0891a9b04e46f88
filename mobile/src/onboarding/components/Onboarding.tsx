import type { Language } from "@glannau/core/content/localizedText";
import { type ReactElement, useState } from "react";

import { updatePreferences } from "@/preferences/preferencesStore";
import { runUserAction } from "@/ui/toast";

import { completeOnboarding, type LocationChoice } from "../completeOnboarding";
import { LanguageStep } from "./LanguageStep";
import { LocationStep } from "./LocationStep";

export function Onboarding(): ReactElement {
  const [step, setStep] = useState<"language" | "location">("language");
  const [pendingChoice, setPendingChoice] = useState<LocationChoice>();

  function chooseLanguage(language: Language): void {
    runUserAction("save the language", updatePreferences({ language }));
    setStep("location");
  }

  function chooseLocationAccess(choice: LocationChoice): void {
    setPendingChoice(choice);
    runUserAction("complete the first run", completeOnboarding(choice));
  }

  if (step === "language") return <LanguageStep onChoose={chooseLanguage} />;
  return (
    <LocationStep
      pendingChoice={pendingChoice}
      onChoose={chooseLocationAccess}
      onBack={() => setStep("language")}
    />
  );
}
