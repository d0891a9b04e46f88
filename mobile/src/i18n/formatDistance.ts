/** Returns "280 m", "3.4 km" or "27 km". The units are the same in both languages. */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM} m`;

  const distanceKm = distanceM / 1000;
  return `${distanceKm.toFixed(distanceKm < 9.95 ? 1 : 0)} km`;
}
