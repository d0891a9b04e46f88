import type { Code } from "@glannau/core/content/code";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { ContentText } from "@/content/components/ContentText";
import { useContentText } from "@/content/useContentText";
import { PressableCard } from "@/ui/Card";
import { useColumnCount } from "@/ui/useLayout";

/** The width of the longest Welsh word in a title. */
const MIN_COLUMN_WIDTH = 160;

export function CodeCard({ code }: { code: Code }): ReactElement {
  const getText = useContentText();
  const isStacked = useColumnCount(MIN_COLUMN_WIDTH, 2) === 1;
  return (
    <PressableCard
      label={`${getText(code, "title")}, ${getText(code, "summary")}`}
      onPress={() => router.push(`/codes/${code.id}`)}
      style={!isStacked && styles.row}
    >
      <ContentImage
        illustrationId={code.id}
        fallbackIcon="book-open-variant"
        style={isStacked ? styles.topPicture : styles.sidePicture}
      />
      <View style={[styles.text, !isStacked && styles.sideText]}>
        <ContentText variant="name" item={code} field="title" />
        <ContentText variant="secondary" color="textSecondary" item={code} field="summary" />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  topPicture: { height: 150 },
  sidePicture: { width: 124, minHeight: 112 },
  text: { gap: 3, padding: 14 },
  sideText: { flex: 1, justifyContent: "center" },
});
