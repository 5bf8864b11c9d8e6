import { darkColors, gradeColors, lightColors } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const FILLS_BY_TEXT_COLOR = {
  textPrimary: ['screenFill', 'cardFill', 'inputFill', 'segmentFill'],
  textMuted: ['screenFill', 'cardFill', 'inputFill', 'trackFill'],
  brand: ['cardFill', 'brandSubtle'],
  buttonFill: ['screenFill', 'cardFill'],
  onButton: ['buttonFill'],
  onWarning: ['warning', 'cardFill'],
  error: ['screenFill', 'cardFill', 'errorSubtle'],
  onError: ['error'],
  onHero: ['heroStart', 'snackbarFill'],
  onHeroMuted: ['heroStart'],
  highlight: ['heroStart', 'snackbarFill'],
};

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives text a contrast of 4.5 in the %s theme', (_, colors) => {
  const failingPairs = Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([text, fills]) =>
    fills
      .filter((fill) => getContrast(colors[text], colors[fill]) < 4.5)
      .map((fill) => [text, fill]),
  );

  expect(failingPairs).toEqual([]);
});

it.each(Object.entries(gradeColors))('gives grade %s a contrast of 4.5', (_, { fill, text }) => {
  expect(getContrast(fill, text)).toBeGreaterThanOrEqual(4.5);
});
