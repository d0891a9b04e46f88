import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { proxy, useSnapshot } from "valtio";

import type { Unsubscribe } from "@/services/subscription";

const modalSheets = proxy({ openCount: 0 });

/** Counts a modal sheet as open until the returned function is called. */
export function registerModalSheet(): Unsubscribe {
  modalSheets.openCount += 1;
  return () => {
    modalSheets.openCount -= 1;
  };
}

/** Fills the window, and hides its children from screen readers while a modal sheet is open. */
export function SheetUnderlay({ children }: PropsWithChildren): ReactElement {
  const isCovered = useSnapshot(modalSheets).openCount > 0;
  return (
    <View
      // Unflattening the view when `isCovered` changes would reparent the native screens.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={[StyleSheet.absoluteFill, styles.underlay]}
    >
      {children}
    </View>
  );
}

/** Renders every open `Sheet` above `children`. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  return (
    <BottomSheetModalProvider>
      <SheetUnderlay>{children}</SheetUnderlay>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({ underlay: { pointerEvents: "box-none" } });
