import bigInt from 'big-integer';

/** Guards every stored figure: past 2^53 a number would round without saying so. */
export function exact(value: number): number {
  if (!Number.isSafeInteger(value)) throw new RangeError(`Not an exact integer: ${value}`);
  return value === 0 ? 0 : value;
}

export function sum(values: readonly number[]): number {
  return sumOf(values, (value) => value);
}

export function sumOf<Item>(items: readonly Item[], pick: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += pick(item);
  return exact(total);
}

/** value × numerator ÷ denominator, rounded half away from zero. The product may pass 2^53. */
export function scale(value: number, numerator: number, denominator: number): number {
  const product = bigInt(value).times(numerator);
  const rounded = product
    .abs()
    .times(2)
    .plus(denominator)
    .divide(denominator * 2)
    .toJSNumber();
  return product.isNegative() && rounded !== 0 ? -rounded : rounded;
}

/** Splits a total in proportion to the weights, by largest remainder, so that the shares add up to it. */
export function apportion(total: number, weights: readonly number[]): number[] {
  const whole = sum(weights);
  if (total === 0 || whole === 0) return weights.map(() => 0);
  const parts = weights.map((weight) => {
    const { quotient, remainder } = bigInt(total).times(weight).divmod(whole);
    return { share: quotient.toJSNumber(), remainder: remainder.toJSNumber() };
  });
  const left = total - sumOf(parts, (part) => part.share);
  const neediest = [...parts].sort((a, b) => b.remainder - a.remainder);
  for (const part of neediest.slice(0, left)) part.share += 1;
  return parts.map((part) => part.share);
}

/** Reads "-12.5" as an integer of 10^-places. The caller has checked the form and the places. */
export function fromDecimalText(text: string, places: number): number {
  const [whole = '', fraction = ''] = text.split('.');
  return Number(whole + fraction.padEnd(places, '0')) || 0;
}

export function toDecimalText(value: number, places: number): string {
  const digits = String(Math.abs(exact(value))).padStart(places + 1, '0');
  return `${value < 0 ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}
