export function Onboarding(): null {
  return null;
}
