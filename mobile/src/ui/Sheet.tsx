import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { registerModalSheet, SheetUnderlay } from "./SheetHost";
import { createThemedStyles, radii, SCREEN_MARGIN } from "./theme";
import { useAnnouncement } from "./useAnnouncement";
import { useHardwareBack } from "./useHardwareBack";

interface SheetProps {
  /** Called when the user closes the sheet. The parent then unmounts it. */
  onClose: () => void;
  children: ReactNode;
  /** Shown in a header with a Close button. */
  title?: string;
  /** The most of the window's height that the sheet covers, from 0 to 1. Longer content scrolls. */
  maxHeightFraction?: number;
  /** If false, the screen above the sheet stays usable. */
  hasBackdrop?: boolean;
}

/** Closes the sheet on a tap. Screen readers use the header's Close button instead. */
function SheetBackdrop({ style }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  const { close } = useBottomSheet();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => close()}
      style={[StyleSheet.absoluteFill, style, styles.backdrop]}
    />
  );
}

/** Replaces the library's background, which announces itself in English. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[StyleSheet.absoluteFill, style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function SheetHeader({ title, onClose }: Pick<SheetProps, "title" | "onClose">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label={t("common.close")} onPress={onClose} />
    </View>
  );
}

function PresentedSheet({
  onClose,
  children,
  title,
  maxHeightFraction = 0.86,
  hasBackdrop = true,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // Without a dismissal, a sheet unmounted before its opening animation stays in the portal.
    return () => modal?.dismiss();
  }, []);
  useEffect(() => (hasBackdrop ? registerModalSheet() : undefined), [hasBackdrop]);
  useAnnouncement(title);
  useHardwareBack(true, onClose);

  function handleDismiss(): void {
    // The library also calls onDismiss after an unmount, which is not the user closing the sheet.
    if (modalRef.current !== null) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      maxDynamicContentSize={height * maxHeightFraction}
      containerComponent={hasBackdrop ? undefined : SheetUnderlay}
      backdropComponent={hasBackdrop ? SheetBackdrop : undefined}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
        >
          {title ? <SheetHeader title={title} onClose={onClose} /> : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet that is open while it is mounted. It hides while another screen is on top of its own. */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  backdrop: { backgroundColor: "rgba(6, 20, 24, 0.12)" },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow,
    pointerEvents: "none",
  },
  handle: {
    width: 38,
    height: 5,
    alignSelf: "center",
    marginTop: 8,
    marginBottom: 10,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  // The negative margins offset the padding around the Close button's icon.
  header: { flexDirection: "row", alignItems: "center", marginRight: -10, marginBottom: -6 },
  title: { flex: 1 },
  content: { gap: 14, paddingHorizontal: SCREEN_MARGIN },
}));
