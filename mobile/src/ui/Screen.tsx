import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, SCREEN_MARGIN } from "./theme";

/** Leaves room above the keyboard for the focused field's error. */
const KEYBOARD_CLEARANCE = 56;

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** The main action, fixed to the bottom of the screen. */
  footer?: ReactNode;
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 12) }]}>{children}</View>
  );
}

/** A screen below the status bar whose content scrolls by itself, such as a list. */
export function Screen({ children, header, footer }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <View style={styles.body}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen that scrolls its children inside the margins, and keeps a focused field above the keyboard. */
export function ScrollScreen({
  children,
  header,
  footer,
  scrollRef,
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const paddingBottom = SCREEN_MARGIN + (footer ? 0 : insets.bottom);
  return (
    <Screen header={header} footer={footer}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      >
        {children}
      </KeyboardAwareScrollView>
      {isScrolled && <View style={styles.topDivider} />}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: 16, paddingTop: 8, paddingHorizontal: SCREEN_MARGIN },
  topDivider: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  footer: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
