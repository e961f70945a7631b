/** Whole degrees and minutes to three decimals, as rescue services and sea charts give them. */
export function degreesAndMinutes(angle: number): { degrees: number; minutes: number } {
  const thousandths = Math.round(angle * 60_000);
  return { degrees: Math.trunc(thousandths / 60_000), minutes: (thousandths % 60_000) / 1000 };
}
