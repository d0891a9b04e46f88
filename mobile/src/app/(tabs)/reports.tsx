import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MyReportsScreen } from "@/reports/components/list/MyReportsScreen";
import { ResumeTripButton } from "@/trips/components/ResumeTripButton";
import { SCREEN_MARGIN } from "@/ui/theme";

export default function MyReportsRoute(): ReactElement {
  return <MyReportsScreen header={<ResumeTripButton style={styles.resumeButton} />} />;
}

const styles = StyleSheet.create({
  resumeButton: { marginHorizontal: SCREEN_MARGIN, marginVertical: 8 },
});
