import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { NavigationHeader } from "@/ui/Header";
import { Screen } from "@/ui/Screen";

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
  return (
    <Modal
      aria-label={title}
      animationType={isMotionReduced ? "none" : "slide"}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen header={<NavigationHeader isModal title={title} onBack={onClose} />} footer={footer}>
        {children}
      </Screen>
    </Modal>
  );
}
