import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import { createThemedStyles, radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useIsLargeText } from "@/ui/useLayout";
import { dialNumber } from "@/zones/dialNumber";

import type { Contact } from "../contacts";

export function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { id, phoneNumber } = contact;
  const situation = t(`codes.call.contacts.${id}.situation`);
  const name = t(`codes.call.contacts.${id}.name`);
  return (
    <Touchable
      role="button"
      label={`${situation}, ${name}, ${t("codes.call.dial", { phoneNumber })}`}
      onPress={() => dialNumber(phoneNumber)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong">{situation}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {name}
        </AppText>
        <AppText variant="bodyStrong" color="primary">
          {phoneNumber}
        </AppText>
      </View>
      {!isLargeText && (
        <View style={styles.iconDisc}>
          <Icon name="phone" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 1 },
  iconDisc: { padding: 11, borderRadius: radii.round, backgroundColor: colors.primaryContainer },
}));
