import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";

import type { ReportFormState } from "../../hooks/useReportForm";

export interface SectionProps {
  /** The view that the form scrolls to if the section holds the first error. */
  ref?: Ref<View>;
  form: ReportFormState;
}

interface FormSectionProps extends Pick<SectionProps, "ref"> {
  title?: string;
  hint?: string;
  children: ReactNode;
}

export function FormSection({ ref, title, hint, children }: FormSectionProps): ReactElement {
  return (
    <View ref={ref} style={styles.section}>
      {title ? (
        <AppText role="heading" variant="label">
          {title}
          {hint ? <AppText variant="caption" color="textSecondary">{` ${hint}`}</AppText> : null}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8 } });
