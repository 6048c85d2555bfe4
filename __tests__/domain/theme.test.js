import { ACCENT_NAMES, buildTheme } from '@/constants/theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [light, dark] = [luminance(a), luminance(b)].sort((x, y) => y - x);
  return (light + 0.05) / (dark + 0.05);
}

const SURFACES = ['page', 'card', 'featureTop', 'featureBottom'];
const PAIRS = [
  ...['text', 'secondary', 'accent'].flatMap((ink) =>
    [...SURFACES, 'accentTint'].map((paper) => [ink, paper]),
  ),
  ...[...SURFACES, 'dangerTint'].map((paper) => ['danger', paper]),
  ['accent', 'dangerTint'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['page', 'danger'],
];

test.each(['light', 'dark'].flatMap((scheme) => ACCENT_NAMES.map((accent) => [scheme, accent])))(
  'text keeps a contrast of 4.5 in %s with %s',
  (scheme, accent) => {
    const theme = buildTheme(scheme, accent);
    expect(PAIRS.filter(([ink, paper]) => contrast(theme[ink], theme[paper]) < 4.5)).toEqual([]);
  },
);
