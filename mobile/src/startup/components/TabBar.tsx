import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useUnsentReportCount } from "@/reports/reportStore";
import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import { createThemedStyles, fonts, MIN_TARGET_SIZE, radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useIsNarrowWindow } from "@/ui/useLayout";

const TABS = {
  index: { labelKey: "common.tabs.home", icon: "home-variant" },
  map: { labelKey: "common.tabs.map", icon: "map" },
  wildlife: { labelKey: "common.tabs.wildlife", icon: "book-open-page-variant" },
  reports: { labelKey: "common.tabs.reports", icon: "clipboard-text" },
  settings: { labelKey: "common.tabs.settings", icon: "cog" },
} as const;

type TabName = keyof typeof TABS;

export const TAB_NAMES = Object.keys(TABS) as TabName[];

interface TabProps {
  name: TabName;
  isSelected: boolean;
  unsentCount: number;
  onPress: () => void;
}

/** Five labels cannot grow with the text size, so a long press shows iOS's large content viewer. */
function Tab({ name, isSelected, unsentCount, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const { labelKey, icon } = TABS[name];
  const title = t(labelKey);
  const color = isSelected ? "primary" : "textSecondary";
  return (
    <Touchable
      role="tab"
      label={unsentCount > 0 ? t("common.tabWithUnsent", { tab: title, unsentCount }) : title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={26} color={color} />
        {unsentCount > 0 && (
          <AppText allowFontScaling={false} color="surface" style={styles.badge}>
            {unsentCount}
          </AppText>
        )}
      </View>
      <AppText
        allowFontScaling={false}
        color={color}
        style={[styles.title, isNarrow && styles.narrowTitle, isSelected && styles.selectedTitle]}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const unsentCount = useUnsentReportCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          unsentCount={route.name === "reports" ? unsentCount : 0}
          onPress={() => {
            navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: "center",
    gap: 1,
    paddingTop: 8,
    paddingBottom: 6,
  },
  title: { minWidth: 48, textAlign: "center", fontSize: 11.5, lineHeight: 16 },
  narrowTitle: { minWidth: 36, fontSize: 11 },
  selectedTitle: { fontFamily: fonts.bold },
  badge: {
    position: "absolute",
    top: -4,
    right: -10,
    minWidth: 18,
    overflow: "hidden",
    paddingHorizontal: 4,
    borderRadius: radii.round,
    backgroundColor: colors.warning,
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 18,
    textAlign: "center",
  },
}));
