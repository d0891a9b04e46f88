type WelshPluralCategory = "zero" | "one" | "two" | "few" | "many" | "other";

type WelshKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_${WelshPluralCategory}` : Key;

/** The shape of the Welsh twin of `EnglishStrings`: the same keys, with six forms of each plural. */
export type WelshStrings<EnglishStrings> = {
  [Key in keyof EnglishStrings as WelshKey<Key>]: EnglishStrings[Key] extends string
    ? string
    : WelshStrings<EnglishStrings[Key]>;
};
