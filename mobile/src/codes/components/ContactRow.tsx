import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { IconDisc } from "@/ui/IconDisc";
import { Touchable } from "@/ui/Touchable";
import { useIsLargeText } from "@/ui/useLayout";
import { dialNumber } from "@/zones/dialNumber";

import type { Contact } from "../contacts";

export function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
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
      {!isLargeText && <IconDisc icon="phone" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 1 },
});
