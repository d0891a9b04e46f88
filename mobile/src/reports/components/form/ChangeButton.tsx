import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/Button";
import { useIsLargeText } from "@/ui/useLayout";

interface ChangeButtonProps {
  /** Names the value that the button changes. */
  accessibilityLabel: string;
  onPress: () => void;
}

export function ChangeButton(props: ChangeButtonProps): ReactElement {
  const { t } = useTranslation();
  const variant = useIsLargeText() ? "tonal" : "text";
  return <Button isCompact variant={variant} label={t("common.change")} {...props} />;
}
