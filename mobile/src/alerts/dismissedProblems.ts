import { useSnapshot } from "valtio";
import { z } from "zod";

import { createPersistentStore } from "@/storage/persistentStore";

import { PERMISSION_PROBLEMS, type PermissionProblem } from "./permissionProblem";

const store = createPersistentStore(
  "dismissedProblems",
  z.object({ problems: z.array(z.enum(PERMISSION_PROBLEMS)).default([]) }),
);

export const loadDismissedProblems = store.load;
export const resetDismissedProblems = store.reset;

export function useDismissedProblems(): PermissionProblem[] {
  return [...useSnapshot(store.state).problems];
}

export function dismissProblems(problems: PermissionProblem[]): Promise<void> {
  return store.update({ problems: [...problems] });
}

/** Drops the dismissal of each problem outside `currentProblems`, so that it shows if it recurs. */
export async function pruneDismissedProblems(currentProblems: PermissionProblem[]): Promise<void> {
  const problems = store.state.problems.filter((problem) => currentProblems.includes(problem));
  if (problems.length < store.state.problems.length) await store.update({ problems });
}
