import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/Card";
import { NavigationHeader } from "@/ui/Header";
import { ScrollScreen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { createThemedStyles, radii } from "@/ui/theme";
import { dialNumber } from "@/zones/dialNumber";

import { CONTACT_GROUPS, EMERGENCY_NUMBER } from "../contacts";
import { ContactRow } from "./ContactRow";
import { PositionCard } from "./PositionCard";

export function WhoToCallScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollScreen header={<NavigationHeader title={t("codes.call.title")} />}>
      <View style={styles.emergency}>
        <AppText role="heading" variant="heading">
          {t("codes.call.emergency.title")}
        </AppText>
        <Button
          icon="phone"
          label={t("codes.call.dial", { phoneNumber: EMERGENCY_NUMBER })}
          onPress={() => dialNumber(EMERGENCY_NUMBER)}
          style={styles.emergencyButton}
        />
        <AppText variant="secondary">{t("codes.call.emergency.advice")}</AppText>
      </View>
      <PositionCard />
      {CONTACT_GROUPS.map(({ id, contacts }) => (
        <Section key={id} title={t(`codes.call.groups.${id}.title`)}>
          <AppText variant="secondary" color="textSecondary">
            {t(`codes.call.groups.${id}.advice`)}
          </AppText>
          <CardList>
            {contacts.map((contact) => (
              <ContactRow key={contact.id} contact={contact} />
            ))}
          </CardList>
        </Section>
      ))}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  emergency: {
    gap: 12,
    padding: 16,
    borderRadius: radii.card,
    backgroundColor: colors.errorContainer,
  },
  emergencyButton: { backgroundColor: colors.error },
}));
