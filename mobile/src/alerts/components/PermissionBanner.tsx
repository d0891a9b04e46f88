import { type ReactElement, useEffect } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { runInBackground } from "@/logging/logFailure";

import {
  dismissProblems,
  pruneDismissedProblems,
  useDismissedProblems,
} from "../dismissedProblems";
import { usePermissionProblems } from "../hooks/usePermissionProblems";
import { CompactProblemBanner, ProblemBanner } from "./ProblemBanner";

interface PermissionBannerProps {
  /** Shows only the most serious problem, in a form that can be dismissed. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Says which part of alerting is off and leads to the fix. Renders nothing if none is. */
export function PermissionBanner({ isCompact, style }: PermissionBannerProps): ReactElement | null {
  const problems = usePermissionProblems();
  const dismissedProblems = useDismissedProblems();
  useEffect(() => {
    runInBackground("prune the dismissed problems", pruneDismissedProblems(problems));
  }, [problems]);

  const visibleProblems = isCompact
    ? problems.filter((problem) => !dismissedProblems.includes(problem))
    : problems;
  if (visibleProblems.length === 0) return null;

  if (isCompact) {
    return (
      <CompactProblemBanner
        problem={visibleProblems[0]}
        onDismiss={() => runInBackground("dismiss the banner", dismissProblems(problems))}
        style={style}
      />
    );
  }
  return (
    <View style={[styles.list, style]}>
      {visibleProblems.map((problem) => (
        <ProblemBanner key={problem} problem={problem} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 10 } });
