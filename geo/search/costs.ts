/**
 * What each difference between the typed text and a name costs. Costs add up and the cheapest
 * place comes first; size and nearness only order places of equal cost.
 */
export const COST = {
  exact: 0,
  /** "tromso" for Tromsø. */
  respelled: 1,
  /** A word found in the municipality or the kind of place, and not in the name. */
  context: 1,
  /** An alias typed in full, so that the place whose own name it is comes first. */
  alias: 2,
  /** A space too many or too few. */
  respaced: 2,
  /** Below `halfTyped`: a foreign name typed in full beats the start of a Norwegian one. */
  foreign: 3,
  halfTyped: 4,
  /** The name has more words than were typed. */
  wordsLeft: 4,
  /** A street far from the rider, in a town that the text does not name. */
  distant: 4,
  /** A postcode that the place is not known to have. */
  otherPostcode: 1,
  /** "14" for house 12-16. */
  inRange: 1,
  /** "10" or "10C" for house 10A. */
  otherEntrance: 3,
  /** "2" for house 22. */
  halfTypedNumber: 5,
  /** The street is known, and the house is not. */
  noSuchHouse: 6,
  /** Only a municipality or a kind was typed, as in "Hvaler kai". */
  unnamed: 6,
  typo: 9,
  twoTypos: 15,
  none: 255,
} as const;
