interface Texts {
  readonly [key: string]: string | Texts;
}

type SameKeys<T> = { readonly [K in keyof T]: T[K] extends string ? string : SameKeys<T[K]> };

/** Pairs a subject's English and Norwegian texts, so that a missing translation is a type error. */
export function defineTexts<const T extends Texts>(
  en: T,
  nb: NoInfer<SameKeys<T>>,
): { en: T; nb: SameKeys<T> } {
  return { en, nb };
}
