import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StatusBarScrim } from "./StatusBarScrim";
import { createThemedStyles } from "./theme";

interface PictureScrollViewProps {
  children: ReactNode;
  /** The scroll offset, in points, past which the status bar gets an opaque background. */
  collapseOffset: number;
  /** Floats over the picture until `collapseOffset`. */
  overlay?: ReactNode;
  /** Sits under the status bar past `collapseOffset`. */
  collapsedHeader?: ReactNode;
}

/** A scroll view that starts with a picture behind the status bar. */
export function PictureScrollView({
  children,
  collapseOffset,
  overlay,
  collapsedHeader,
}: PictureScrollViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  return (
    <View style={styles.container}>
      {isFocused && !isCollapsed && <StatusBar style="dark" />}
      <View style={[styles.topBar, isCollapsed && styles.opaque, { paddingTop: insets.top }]}>
        {!isCollapsed && <StatusBarScrim />}
        {isCollapsed ? collapsedHeader : overlay}
      </View>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        scrollEventThrottle={32}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  topBar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: "box-none" },
  opaque: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: "auto",
  },
}));
