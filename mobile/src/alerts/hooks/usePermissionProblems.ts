import { useLocationPermission } from "@/location/locationStore";
import { useIsPushRegistered } from "@/notices/noticeStore";

import { useHasNotificationAccess } from "../notificationAccess";
import { findPermissionProblems, type PermissionProblem } from "../permissionProblem";

export function usePermissionProblems(): PermissionProblem[] {
  const locationPermission = useLocationPermission();
  const hasNotificationAccess = useHasNotificationAccess();
  const isPushRegistered = useIsPushRegistered();
  return findPermissionProblems({ ...locationPermission, hasNotificationAccess, isPushRegistered });
}
