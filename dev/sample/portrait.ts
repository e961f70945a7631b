const SKIN = ['#f1c9a5', '#c68b59', '#e6b48c', '#8d5a3b'];
const HAIR = ['#d9b25f', '#2b2118', '#7a4a26'];
const JACKET = ['#14425c', '#2f6b4f', '#8a3b2c', '#3d4660', '#b07a1e'];

/** A drawn face in place of a photograph, as a data URL. Each number gives another. */
export function portrait(variant: number): string {
  const [skin, hair, jacket] = [SKIN, HAIR, JACKET].map(tones => tones[variant % tones.length]);
  const shapes = [
    '<rect width="96" height="96" fill="#d6e6ee"/>',
    `<ellipse cx="48" cy="98" rx="35" ry="29" fill="${jacket}"/>`,
    `<rect x="27" y="17" width="42" height="${variant % 2 ? 54 : 36}" rx="20" fill="${hair}"/>`,
    `<rect x="41" y="56" width="14" height="19" rx="7" fill="${skin}"/>`,
    `<ellipse cx="48" cy="45" rx="17" ry="19" fill="${skin}"/>`,
    `<path d="M30 41q1-19 18-19t18 19q-12-2-21-10q-5 8-15 10z" fill="${hair}"/>`,
    '<path d="M41 45v1m14-1v1M42 54q6 5 12 0" fill="none" stroke="#2b2118" stroke-width="2.6" stroke-linecap="round"/>',
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">${shapes.join('')}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
