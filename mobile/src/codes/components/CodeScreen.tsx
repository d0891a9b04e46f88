import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { ContentText } from "@/content/components/ContentText";
import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { DetailScreen } from "@/ui/DetailScreen";
import { MarkdownText } from "@/ui/MarkdownText";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { Section } from "@/ui/Section";
import { PrincipleList } from "@/zones/components/PrincipleList";

import { DisturbanceSigns } from "./DisturbanceSigns";
import { KeyFigures } from "./KeyFigures";
import { RelatedZones } from "./RelatedZones";
import { WhoToCallLink } from "./WhoToCallLink";

export function CodeScreen({ codeId }: { codeId: string }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const code = useContentItem("codes", codeId);
  if (code === undefined) return <NotFoundScreen />;

  const tips = code.principles.map((tip) => ({
    principle: tip.principle,
    text: getText(tip, "text"),
  }));
  return (
    <DetailScreen
      title={getText(code, "title")}
      picture={
        <ContentImage
          illustrationId={code.id}
          fallbackIcon="book-open-variant"
          label={t("common.illustration")}
          style={styles.picture}
        />
      }
    >
      <ContentText role="heading" variant="compactTitle" item={code} field="title" />
      <ContentText color="textSecondary" item={code} field="summary" style={styles.summary} />
      <KeyFigures figures={code.keyFigures} />
      {tips.length > 0 && (
        <Section title={t("codes.principles")}>
          <PrincipleList tips={tips} />
        </Section>
      )}
      <DisturbanceSigns signs={code.disturbanceSigns} />
      <MarkdownText markdown={getText(code, "body")} />
      <RelatedZones code={code} />
      <WhoToCallLink />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3 },
  summary: { marginTop: -10 },
});
