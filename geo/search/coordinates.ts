import { pointSchema, type Point } from '@domain/shared/geometry';

/** Longer than a map link, and short enough for the patterns to stay quick. */
const MAX_TEXT_LENGTH = 2000;

const DECIMAL = '(-?\\d{1,3}\\.\\d+)';
/** The first match counts: a link's marker comes before the centre of its view. */
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]m?lat=${DECIMAL}&m?(?:lon|lng)=${DECIMAL}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${DECIMAL},[ +]*${DECIMAL}`,
  `/(?:place|search)/${DECIMAL},[ +]*${DECIMAL}`,
  `(?:geo:|@|[?&](?:ll|center|cp)=)${DECIMAL}[,~] ?${DECIMAL}`,
  `map=[\\d.]+/${DECIMAL}/${DECIMAL}`,
].map(pattern => new RegExp(pattern, 'i'));

const NUMBER = '\\d{1,3}(?:[.,]\\d+)?';
/** Degrees, optionally followed by minutes and seconds. */
const ANGLE = `(${NUMBER}(?:[ °'"]+${NUMBER}){0,2})[ °'"]*`;
const MARKED_ANGLE = `(${NUMBER} ?°(?: ?${NUMBER} ?')?(?: ?${NUMBER} ?")?)`;
/** Without letters or marks to delimit them, both numbers need a fraction. */
const PLAIN_DEGREES = '(-?\\d{1,3}[.,]\\d+)';
const SEPARATOR = '[ ,;/]';
/** Norway is north and east, so no other hemisphere is read. Ø is "øst". */
const TYPED_PATTERNS = [
  `${PLAIN_DEGREES}${SEPARATOR}+${PLAIN_DEGREES}`,
  `${ANGLE}N${SEPARATOR}*${ANGLE}[EØO]`,
  `N ?${ANGLE}${SEPARATOR}*[EØO] ?${ANGLE}`,
  `${MARKED_ANGLE}${SEPARATOR}*${MARKED_ANGLE}`,
].map(pattern => new RegExp(`^[([]?${pattern}[)\\]]?$`, 'i'));

/** The point in `text`, if it is a pair of coordinates or holds a map link with one. */
export function parseCoordinates(text: string): Point | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const normalized = normalizePunctuation(text);
  for (const pattern of [...TYPED_PATTERNS, ...LINK_PATTERNS]) {
    const [, lat, lng] = pattern.exec(normalized) ?? [];
    if (lat && lng)
      return pointSchema.safeParse({ lat: parseAngle(lat), lng: parseAngle(lng) }).data;
  }
  return undefined;
}

function normalizePunctuation(text: string): string {
  return text
    .replace(/%[2-7][0-9a-f]/gi, decodeURIComponent)
    .replace(/[º˚]/g, '°')
    .replace(/[′’´]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** NaN for minutes or seconds of 60 or more. */
function parseAngle(text: string): number {
  const numbers = text.replaceAll(',', '.').match(/-?[\d.]+/g) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = numbers.map(Number);
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
}
