import { expect, test } from 'vitest';
import { darkTheme, lightTheme } from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = ([ink, ground]) => Math.exp(Math.abs(Math.log(luminance(ink) / luminance(ground))));

test.each([lightTheme, darkTheme])('$scheme text has a contrast of 4.5', ({ color, accent, gradient }) => {
  const accents = Object.values(accent);
  const inks = [color.text, color.muted, color.brand, ...accents.map(({ text }) => text)];
  const grounds = [color.page, color.card, color.inset, color.field, color.brandPale];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
    ...accents.flatMap(({ text, tint, solid }) => [
      [text, tint],
      [color.onFill, solid],
    ]),
    ...gradient.hero.map((ground) => [color.onFillMuted, ground]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
