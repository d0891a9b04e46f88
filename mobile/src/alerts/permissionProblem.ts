import type { LocationPermission } from "@/services/location";

export const PERMISSION_PROBLEMS = [
  "servicesOff",
  "locationDenied",
  "approximateOnly",
  "notificationsRefused",
  "whileUsingOnly",
  "pushFailed",
] as const;

export type PermissionProblem = (typeof PERMISSION_PROBLEMS)[number];

interface AlertPermissions extends LocationPermission {
  hasNotificationAccess: boolean;
  isPushRegistered: boolean;
}

function findLocationProblem(permission: LocationPermission): PermissionProblem | undefined {
  if (!permission.areServicesOn) return "servicesOff";
  if (["undetermined", "denied"].includes(permission.access)) return "locationDenied";
  if (!permission.isPrecise) return "approximateOnly";
  return permission.access === "whileUsing" ? "whileUsingOnly" : undefined;
}

function findNotificationProblem(permissions: AlertPermissions): PermissionProblem | undefined {
  if (!permissions.hasNotificationAccess) return "notificationsRefused";
  return permissions.isPushRegistered ? undefined : "pushFailed";
}

/** Returns at most one location problem and one notification problem, the more serious first. */
export function findPermissionProblems(permissions: AlertPermissions): PermissionProblem[] {
  const problems = [findLocationProblem(permissions), findNotificationProblem(permissions)];
  return PERMISSION_PROBLEMS.filter((problem) => problems.includes(problem));
}

/** Returns true if `problem` prevents every zone alert, even with the app open. */
export function isBlockingProblem(problem: PermissionProblem): boolean {
  return problem !== "whileUsingOnly" && problem !== "pushFailed";
}
