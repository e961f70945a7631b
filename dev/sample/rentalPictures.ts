// Drawings in place of an operator's photographs, 320 by 160, with the waterline at 128.

const WHITE = '#f7fafc';
const SHADE = '#cdd9e2';
const GLASS = '#24445c';
const DARK = '#1b2836';
const TEAK = '#c68b4e';

const fill = (d: string, colour: string): string => `<path d="${d}" fill="${colour}"/>`;
const line = (d: string, colour: string, width: number): string =>
  `<path d="${d}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const FJORD = [
  fill('M0 0h320v160H0z', '#bfe3f2'),
  fill('M70 106l62-62 20 16 30-30 76 76z', '#a3c6d6'),
  fill('M182 30l17 17-10-2-6 7-6-8-13 4z', WHITE),
  fill('M0 22q40 4 62 40t74 44H0zM320 30q-36 6-54 38t-62 38h116z', '#5f9f8a'),
  fill('M0 64q34 6 70 42H0zM320 72q-30 8-56 34h56z', '#3f826d'),
  fill('M0 106h320v54H0z', '#4aa3bd'),
];

const SKERRIES = [
  fill('M0 0h320v160H0z', '#ffdcb0'),
  fill(ring(236, 74, 22), '#fff3d6'),
  fill('M0 106V80q30-20 66-4t84 30zM190 106q40-26 76-18t54-6v24z', '#d3a797'),
  fill('M0 106V94q40-10 84 12z', '#9c8583'),
  fill('M14 96V82l9-8 9 8v14zM36 99V87l8-7 8 7v12z', '#b8402f'),
  fill('M0 106h320v54H0z', '#6ba7bd'),
];

const HOUSES = ['#b8402f', '#e8b23a', WHITE, '#d9793a', '#8f3a2e'];
const WHARF = [
  fill('M0 0h320v160H0z', '#cfdff5'),
  fill('M0 106V52q50-34 110-8t110-10 100 14v58z', '#9dbfb4'),
  ...Array.from({ length: 15 }, (_, n) =>
    fill(
      `M${n * 22 - 4} 104V${76 + (n % 3) * 3}l10-12 10 12V104z`,
      `${HOUSES[n % HOUSES.length]}88`,
    ),
  ),
  fill('M0 103h320v57H0z', '#5b9cc0'),
];

const WAKE = line('M52 129h200M24 139h44m30 3h70m34-2h56M280 122h24M130 151h40', '#ffffff88', 2);
const PATH = fill('M0 126h320v34H0z', '#ddd6c6');

const outboard = (x: number, y: number): string =>
  fill(`M${x} ${y}q0-6 6-6h10q4 0 4 5v10h-5V128h-7V${y + 9}h-8z`, DARK);

function bike(frame: string, extra: string): string[] {
  return [
    line(
      'M92 114h52m-26-26v52m-18-44l36 36m0-36l-36 36M178 114h52m-26-26v52m-18-44l36 36m0-36l-36 36',
      WHITE,
      0.8,
    ),
    line(ring(118, 114, 27) + ring(204, 114, 27), DARK, 5),
    line('M143 76l-3-10M190 72l-4-16h-12', '#6c7a88', 3.5),
    line('M143 76l13 40h-38l28-30M156 116l36-36M190 72l14 42', frame, 5.5),
    line('M131 64h18M170 56h8', '#7a4a26', 6),
    fill(ring(156, 116, 7), DARK),
    extra,
  ];
}

function picture(...shapes: string[]): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 160">${shapes.join('')}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** The same `shapes` against each backdrop, beginning with `firstBackdrop`. */
function drawPictures(
  firstBackdrop: string[],
  ...shapes: string[]
): { photoUrl: string; photoUrls: string[] } {
  const otherBackdrops = [FJORD, SKERRIES, WHARF].filter(backdrop => backdrop !== firstBackdrop);
  return {
    photoUrl: picture(...firstBackdrop, ...shapes),
    photoUrls: otherBackdrops.map(backdrop => picture(...backdrop, ...shapes)),
  };
}

export const PICTURES = {
  skiff: drawPictures(
    FJORD,
    outboard(72, 96),
    line('M90 96l20-3', DARK, 3),
    fill('M122 106v-7h22v7zM172 104v-7h20v7z', SHADE),
    fill('M88 105q90 2 152-9-6 22-26 32H93z', '#d24b3a'),
    line('M93 115q80 1 137-7M95 122q70 0 126-4', '#a93628', 1.5),
    line('M88 105q90 2 152-9', WHITE, 4),
    WAKE,
  ),
  picnic: drawPictures(
    SKERRIES,
    line('M112 104l6-36M178 102l-6-34', WHITE, 2),
    fill('M106 70q39-16 78 0z', '#2f6b5a'),
    line('M92 102h22M180 101h30', '#f0e2c8', 9),
    line('M134 93h26m-13 0v10', TEAK, 3),
    fill('M76 106l170-3q0 16-6 25H80z', WHITE),
    fill('M79 122h164l-3 6H80z', SHADE),
    line('M76 106l170-3', TEAK, 4),
    WAKE,
  ),
  dayCruiser: drawPictures(
    WHARF,
    outboard(48, 92),
    line('M84 98h18M128 100l-3-15', '#e9dcc3', 8),
    fill('M142 100l6-28h12l32 25z', GLASS),
    line('M142 100l6-28h12l32 25M204 95l4-8 46-5v7', WHITE, 2),
    fill('M66 102q110 0 198-14-12 28-44 40H70z', WHITE),
    fill('M68 114q110 0 186-10l-6 6q-80 10-179 10z', GLASS),
    WAKE,
  ),
  cruiser: drawPictures(
    SKERRIES,
    line('M134 62l-4-14m-7 2h16M82 98l4-32', WHITE, 3),
    fill('M104 100V66h68l28 22 40 6z', WHITE),
    fill('M110 71h26v17h-26zM140 71h30l20 17h-50z', GLASS),
    line('M80 65h94', SHADE, 6),
    line('M204 83l68-6-2 11M228 81v10M250 79v10', WHITE, 1.5),
    fill('M56 100q130-2 222-13-10 28-36 41H46v-7h10z', WHITE),
    line('M56 100q130-2 222-13', TEAK, 3),
    line('M150 110l36-2m18-1l24-2', GLASS, 5),
    fill('M46 123h205l-9 5H46z', GLASS),
    WAKE,
  ),
  flybridge: drawPictures(
    FJORD,
    line('M104 58l8-20M152 56l-4-18', SHADE, 4),
    line('M98 37h62', WHITE, 5),
    fill('M66 68l8-13h88l22 13z', WHITE),
    fill('M82 98l8-30h94l46 24z', SHADE),
    fill('M96 73h86l28 15H92z', GLASS),
    line('M220 82l72-6-3 10M246 80v9M268 78v9', WHITE, 1.5),
    fill('M44 97q150-2 254-12-16 30-46 43H28v-7h10z', WHITE),
    fill('M104 106l70-3-6 11h-60zM188 103l70-5-10 9-64 4z', GLASS),
    fill('M28 123h233l-9 5H28z', DARK),
    WAKE,
  ),
  cityBike: drawPictures(SKERRIES, PATH, ...bike('#0b7a5c', fill('M195 62h26l-4 18h-17z', TEAK))),
  childBike: drawPictures(
    WHARF,
    PATH,
    '<g transform="translate(45 40) scale(0.72)">',
    ...bike('#d24b3a', line('M112 112L98 34', DARK, 2) + fill('M98 34l-26 14 30 8z', '#f8c23c')),
    '</g>',
  ),
  eBike: drawPictures(FJORD, PATH, ...bike(DARK, line('M167 104l17-17', '#f8c23c', 10))),
};
