import { getSelfAndAncestors, type MeasuredNode } from './nodes';
import { areOverlapping } from './rects';

type Colour = { rgb: number[]; alpha: number };

const WHITE: Colour = { rgb: [255, 255, 255], alpha: 1 };
const TRANSPARENT: Colour = { rgb: [0, 0, 0], alpha: 0 };

function parseColour(css: string): Colour {
  const [red, green, blue, alpha = 1] = css.match(/[\d.]+/g)!.map(Number);
  return { rgb: [red, green, blue], alpha };
}

/** Source-over compositing, followed by the layer's `opacity`. */
function blendColours(source: Colour, backdrop: Colour, opacity = 1): Colour {
  const alpha = source.alpha + backdrop.alpha * (1 - source.alpha);
  const weight = alpha === 0 ? 0 : source.alpha / alpha;
  const rgb = source.rgb.map((value, index) => value * weight + backdrop.rgb[index] * (1 - weight));
  return { rgb, alpha: alpha * opacity };
}

function getLuminance({ rgb }: Colour): number {
  const [red, green, blue] = rgb
    .map(value => value / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of a text and its background, after every ancestor's opacity. */
export function getContrastRatio({ element }: MeasuredNode): number {
  const pseudoElement = element.matches(':placeholder-shown') ? '::placeholder' : null;
  let colours = [parseColour(getComputedStyle(element, pseudoElement).color), TRANSPARENT];
  for (const layer of getSelfAndAncestors(element)) {
    const { backgroundColor, opacity } = getComputedStyle(layer);
    const backdrop = parseColour(backgroundColor);
    colours = colours.map(colour => blendColours(colour, backdrop, Number(opacity)));
  }
  const [foreground, background] = colours.map(
    colour => getLuminance(blendColours(colour, WHITE)) + 0.05,
  );
  return Math.max(foreground / background, background / foreground);
}

/** Text directly on a map or an image has no guaranteed contrast. */
export function isOnImage({ element, rects }: MeasuredNode): boolean {
  const opaqueAncestor = getSelfAndAncestors(element).find(
    layer => parseColour(getComputedStyle(layer).backgroundColor).alpha === 1,
  );
  return [...(opaqueAncestor?.querySelectorAll('canvas, img, svg') ?? [])].some(image => {
    const imageRect = image.getBoundingClientRect();
    return rects.some(rect => areOverlapping(rect, imageRect));
  });
}
