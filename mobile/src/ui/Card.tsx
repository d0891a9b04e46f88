import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createThemedStyles, radii } from "./theme";
import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isPadded, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>;
}

interface PressableCardProps extends CardProps {
  label: string;
  onPress: () => void;
}

export function PressableCard({
  children,
  isPadded,
  style,
  label,
  onPress,
}: PressableCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      style={[styles.card, isPadded && styles.padded, style]}
    >
      {children}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between its children. */
export function CardList({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: 8, padding: 16 },
  divider: { height: 1, backgroundColor: colors.border },
}));
