import type { MeasuredNode } from './nodes';

function splitWords(text: string): string[] {
  return (
    text
      .replace(/[\u00AD\u200B]/g, '')
      .toLowerCase()
      .match(/[\p{L}\d]+/gu) ?? []
  );
}

/** On a phone, a control's label replaces its content, so it must contain every visible word. */
export function hasIncompleteLabel({ element }: MeasuredNode): boolean {
  if (element.ariaLabel === null) return false;
  const labelWords = splitWords(element.ariaLabel);
  return splitWords(element.innerText).some(word => !labelWords.includes(word));
}
