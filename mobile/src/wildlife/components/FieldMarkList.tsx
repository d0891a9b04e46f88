import type { FieldMark } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { NumberedRow } from "@/ui/NumberBadge";
import type { TextVariant } from "@/ui/theme";

interface FieldMarkListProps {
  fieldMarks: readonly FieldMark[];
  variant?: TextVariant;
}

export function FieldMarkList({ fieldMarks, variant }: FieldMarkListProps): ReactElement {
  return (
    <View style={styles.list}>
      {fieldMarks.map((fieldMark, index) => (
        <NumberedRow key={index} value={index + 1}>
          <ContentText item={fieldMark} field="text" variant={variant} />
        </NumberedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
