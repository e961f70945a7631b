/** The first letters of a person's first and last names. */
export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => Array.from(word).slice(0, 1));
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('').toUpperCase();
}
