import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useContent } from "@/content/contentStore";
import { AppText } from "@/ui/AppText";
import { EmptyState } from "@/ui/EmptyState";
import { NavigationHeader } from "@/ui/Header";
import { ScrollScreen } from "@/ui/Screen";

import { CodeCard } from "./CodeCard";
import { WhoToCallLink } from "./WhoToCallLink";

export function CodeListScreen(): ReactElement {
  const { t } = useTranslation();
  const codes = [...useContent().codes].sort((first, second) => first.order - second.order);
  return (
    <ScrollScreen header={<NavigationHeader title={t("codes.title")} />}>
      <AppText color="textSecondary">{t("codes.introduction")}</AppText>
      <View style={styles.list}>
        <WhoToCallLink />
        {codes.map((code) => (
          <CodeCard key={code.id} code={code} />
        ))}
      </View>
      {codes.length === 0 && (
        <EmptyState
          icon="book-open-variant"
          title={t("codes.empty.title")}
          message={t("codes.empty.message")}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ list: { gap: 12 } });
