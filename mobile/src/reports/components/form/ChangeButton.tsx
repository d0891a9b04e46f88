import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/Button";

interface ChangeButtonProps {
  /** Names the value that the button changes. */
  accessibilityLabel: string;
  onPress: () => void;
}

export function ChangeButton(props: ChangeButtonProps): ReactElement {
  const { t } = useTranslation();
  return <Button isCompact variant="text" label={t("common.change")} {...props} />;
}
