import type { FieldMark } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { NumberedRow } from "@/ui/NumberBadge";

export function FieldMarkList({ fieldMarks }: { fieldMarks: readonly FieldMark[] }): ReactElement {
  return (
    <View style={styles.list}>
      {fieldMarks.map((fieldMark, index) => (
        <NumberedRow key={index} value={index + 1}>
          <ContentText item={fieldMark} field="text" />
        </NumberedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
