import { usePermissionProblems } from "@/alerts/hooks/usePermissionProblems";
import { isBlockingProblem, type PermissionProblem } from "@/alerts/permissionProblem";

/** Returns the most serious problem that affects a trip, which needs neither "Always" nor push. */
export function useTripProblem(): PermissionProblem | undefined {
  return usePermissionProblems().find(isBlockingProblem);
}
