import type { Units } from './settings';

const INCH = 0.0254;
const FOOT = 12 * INCH;
const MAX_METRES = 1000;

/** In metres: the grid, and the finest step of a length drawn without it. */
export const STEPS: Record<Units, { grid: number; fine: number }> = {
  m: { grid: 0.25, fine: 0.01 },
  ft: { grid: 6 * INCH, fine: INCH / 2 },
};

export const METRES_PER: Record<Units, number> = { m: 1, ft: FOOT };

/** To the millimetre, or to an eighth of an inch. */
export function showLength(metres: number, units: Units): string {
  if (units === 'm') return `${metres.toFixed(3).replace(/0$/, '')} m`;
  const eighths = Math.round((metres / INCH) * 8);
  const fraction = ['', ' 1/8', ' 1/4', ' 3/8', ' 1/2', ' 5/8', ' 3/4', ' 7/8'][eighths % 8];
  return `${Math.floor(eighths / 96)}' ${Math.floor(eighths / 8) % 12}${fraction}"`;
}

export function showArea(squareMetres: number, units: Units): string {
  return units === 'm'
    ? `${squareMetres.toFixed(1)} m²`
    : `${Math.round(squareMetres / FOOT ** 2)} ft²`;
}

export type LengthReading =
  { metres: number; error?: undefined } | { metres?: undefined; error: string };

const NUMBER = String.raw`(\d+(?:[ -]+\d+/\d+|/\d+|[.,]\d+)?|[.,]\d+)`;
const METRE = '(?:m|metres?|meters?)';
const FEET = String.raw`(?:'|ft\.?|feet|foot)`;
const INCHES = String.raw`(?:"|in\.?|inch|inches)`;

const ambiguous = (meanings: string): LengthReading => ({
  error: `Do you mean ${meanings}? Add the unit.`,
});

function valueOf(number: string): number {
  const [, whole = '0', top, bottom] = /^(?:(\d+)[ -]+)?(\d+)\/(\d+)$/.exec(number) ?? [];
  return top ? Number(whole) + Number(top) / Number(bottom) : Number(number.replace(',', '.'));
}

function readBare(number: string, units: Units): LengthReading {
  const value = valueOf(number);
  if (value >= 100)
    return ambiguous(units === 'm' ? `${number} mm, cm or m` : `${number} in or ft`);
  // People write 12.6 for twelve feet six, too.
  if (units === 'ft' && /[.,]/.test(number) && !Number.isInteger(value * 4)) {
    return ambiguous(`${number} ft, or feet and inches`);
  }
  return { metres: value * METRES_PER[units] };
}

const FORMS: [string, (numbers: string[], units: Units) => LengthReading][] = [
  [NUMBER, ([number], units) => readBare(number!, units)],
  [String.raw`(\d{1,3})[., ](\d{3}) ?mm`, (digits) => ({ metres: Number(digits.join('')) / 1000 })],
  [
    String.raw`(\d{1,3})[., ](\d{3}) ?cm`,
    ([a, b]) => ({ error: `Write ${a}${b} cm, or use metres.` }),
  ],
  [`${NUMBER} ?mm`, ([number]) => ({ metres: valueOf(number!) / 1000 })],
  [`${NUMBER} ?cm`, ([number]) => ({ metres: valueOf(number!) / 100 })],
  [`${NUMBER} ?${METRE}`, ([number]) => ({ metres: valueOf(number!) })],
  [
    String.raw`(\d+) ?${METRE} ?(\d\d|\d(?= ?cm)) ?(?:cm)?`,
    ([m, cm]) => ({ metres: Number(m) + Number(cm) / 100 }),
  ],
  [`${NUMBER} ?${FEET}`, ([feet]) => ({ metres: valueOf(feet!) * FOOT })],
  [`${NUMBER} ?${INCHES}`, ([inches]) => ({ metres: valueOf(inches!) * INCH })],
  [
    String.raw`(\d+) ?${FEET}[ ,-]*${NUMBER} ?${INCHES}?`,
    ([feet, inches]) =>
      valueOf(inches!) < 12
        ? { metres: Number(feet) * FOOT + valueOf(inches!) * INCH }
        : { error: 'After feet, inches must be fewer than 12.' },
  ],
];

/** Reads a length as people write it. A bare number is in the user's units. */
export function readLength(typed: string, units: Units): LengthReading {
  const text = typed
    .replace(/[“”„″]|['‘’′´`]{2}/g, '"')
    .replace(/[‘’′´`]/g, "'")
    // Normalising would join the 6 of 6½ to the 1 of its fraction.
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

  for (const [form, read] of FORMS) {
    const numbers = new RegExp(`^${form}$`).exec(text)?.slice(1);
    if (!numbers) continue;
    const reading = read(numbers, units);
    if (reading.metres === undefined) return reading;
    if (reading.metres >= 0.01 && reading.metres <= MAX_METRES) return reading;
    return { error: `Use a length from 1 cm to ${MAX_METRES} m.` };
  }
  return {
    error: `Write a length such as ${units === 'm' ? '3.6 or 3600 mm' : `12' 6" or 12 ft 6 in`}.`,
  };
}
