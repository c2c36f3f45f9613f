import { drawCircle, drawGroup, drawLine, drawMirrored, drawShape } from './svg.js';

/** Stroked digits of 12 by 24 units, since SVG text depends on system fonts. */
const DIGIT_PATHS = [
  'M6 0C1 0 0 5 0 12S1 24 6 24 12 19 12 12 11 0 6 0Z',
  'M2 5 8 0V24',
  'M.5 5C1-2 12-2 11.5 6 11 12 3 17 0 24H12',
  'M.5 3C4-2 11.5-.5 11 6Q10.5 11 5 11.5 12 12 12 18C12 25 3 26 0 20.5',
  'M9.5 24V0L-.5 17H13',
  'M11 0H2L1 11C6 7 12 10 12 16.5 12 25 3 26 0 21',
  'M10.5 1.5C3-3 0 5 0 15 0 27 12 26 12 17 12 8 2 8 0 15',
  'M0 0H12Q5.5 11 4 24',
  'M6 11C-1 10-1 0 6 0S13 10 6 11C-2 12-2 24 6 24S14 12 6 11Z',
  'M1.5 22.5C9 27 12 19 12 9 12-3 0-2 0 7 0 16 10 16 12 9',
];

const DIGIT_ADVANCE = 18.5;
const MAX_NUMBER_WIDTH = 68;

/** Draws a bib of 84 by 62 units around the origin. `bib` may be empty. */
export function drawBib(bib: string, bandColor: string): string {
  const numberWidth = bib.length * DIGIT_ADVANCE;
  const digits = [...bib].map((digit, index) =>
    drawGroup(
      `translate(${index * DIGIT_ADVANCE + 3 - numberWidth / 2} -12)`,
      drawLine(DIGIT_PATHS[Number(digit)]!, '#14161f', 4.2),
    ),
  );
  return [
    drawShape('M-40-28H44V34H-40Z', 'black', 0.16),
    drawShape('M-42-31H42V31H-42Z', '#fdfcf8'),
    drawShape('M-42-31H42V-20H-42ZM-42 26H42V31H-42Z', bandColor),
    drawMirrored(drawCircle([37, -26], 1.5, 'white')),
    drawGroup(`translate(0 3) scale(${Math.min(1, MAX_NUMBER_WIDTH / numberWidth)})`, ...digits),
  ].join('');
}
