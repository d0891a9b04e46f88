import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useContentText } from "@/content/useContentText";
import { formatDistance } from "@/i18n/formatDistance";
import { AppText } from "@/ui/AppText";
import { Icon, type IconName } from "@/ui/Icon";
import { fonts, radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useIsLargeText } from "@/ui/useLayout";

import { getSubjectIcon, isSpecies, type Subject } from "../../subject";
import { SubjectImage } from "../SubjectImage";

interface RowProps {
  trailingIcon?: IconName;
  onPress: () => void;
}

interface OptionRowProps extends RowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  /** Its picture replaces `icon`. */
  subject?: Subject;
}

export function OptionRow({
  title,
  subtitle,
  icon,
  subject,
  trailingIcon,
  onPress,
}: OptionRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable role="button" label={`${title}, ${subtitle}`} onPress={onPress} style={styles.row}>
      {!isLargeText && (
        <SubjectImage subject={subject} fallbackIcon={icon} style={styles.picture} />
      )}
      <View style={styles.text}>
        <AppText variant="name">{title}</AppText>
        <AppText
          variant="secondary"
          color="textSecondary"
          style={subject && isSpecies(subject) && styles.scientificName}
        >
          {subtitle}
        </AppText>
      </View>
      {trailingIcon && <Icon name={trailingIcon} />}
    </Touchable>
  );
}

export function SubjectRow({
  subject,
  distanceM,
  ...rowProps
}: RowProps & { subject: Subject; distanceM?: number }): ReactElement {
  const getText = useContentText();
  const detail = isSpecies(subject) ? subject.scientificName : getText(subject, "period");
  return (
    <OptionRow
      subject={subject}
      title={getText(subject, "name")}
      subtitle={distanceM === undefined ? detail : `${formatDistance(distanceM)} · ${detail}`}
      icon={getSubjectIcon(isSpecies(subject) ? "wildlife" : "archaeology")}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: 10 },
  picture: { width: 56, height: 56, borderRadius: radii.thumbnail },
  text: { flex: 1 },
  scientificName: { fontFamily: fonts.italic },
});
