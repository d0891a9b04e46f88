import { type ReactElement, type ReactNode, useEffect } from "react";
import { Keyboard, Modal } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { NavigationHeader } from "@/ui/Header";
import { Screen } from "@/ui/Screen";
import { useTheme } from "@/ui/theme";

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A screen over the current route, open while it is mounted. It covers toasts, so show errors inline. */
export function FullScreenModal({
  title,
  onClose,
  children,
  footer,
}: FullScreenModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { colors } = useTheme();
  // A field that stays focused under the modal reopens the keyboard when the modal closes.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      aria-label={title}
      animationType={isMotionReduced ? "none" : "slide"}
      backdropColor={colors.background}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* iOS detaches the root view under a full-screen modal, so the root provider's insets can become 0. */}
      <SafeAreaProvider>
        <Screen
          header={<NavigationHeader isModal title={title} onBack={onClose} />}
          footer={footer}
        >
          {children}
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
