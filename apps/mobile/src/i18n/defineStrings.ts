/** Pairs a feature's strings. The Portuguese ones define the keys that English must have. */
export function defineStrings<Strings>(strings: {
  "pt-BR": Strings;
  en: NoInfer<Strings>;
}): Record<Language, Strings> {
  return strings;
}

export type Language = "pt-BR" | "en";
