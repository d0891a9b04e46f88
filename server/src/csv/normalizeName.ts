/**
 * Reduces `name` to lower-case letters and digits without accents: `Milford Haven` matches
 * `milford-haven`.
 */
export function normalizeName(name: string): string {
  return name
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}
