import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";

import type { TidePhase } from "../tidePhase";

interface TideNotesProps {
  phase: TidePhase | undefined;
  attribution: string;
}

export function TideNotes({ phase, attribution }: TideNotesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("tides.notes.title")}>
      <Banner
        icon="alert-outline"
        tone="warning"
        title={t("tides.notes.slackTitle")}
        message={t("tides.notes.slack")}
      />
      <CardList>
        {phase && (
          <ListRow
            icon="waves"
            title={t(`tides.phases.${phase}.name`)}
            subtitle={t(`tides.phases.${phase}.description`)}
          />
        )}
        <ListRow
          icon="ruler"
          title={t("tides.notes.datumTitle")}
          subtitle={t("tides.notes.datum")}
        />
        <ListRow
          icon="gesture-swipe-horizontal"
          title={t("tides.notes.curveTitle")}
          subtitle={t("tides.notes.curve")}
        />
      </CardList>
      {attribution !== "" && (
        <AppText selectable variant="caption" color="textSecondary">
          {t("tides.notes.credit", { attribution })}
        </AppText>
      )}
    </Section>
  );
}
