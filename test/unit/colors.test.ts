import { ACCENT_COLORS, DARK_COLORS, GROUND_COLORS, LIGHT_COLORS } from '@/constants/colors';

const PAGE_SURFACES = [
  'background',
  'surface',
  'surfaceSelected',
  'codeBackground',
  'successSurface',
  'dangerSurface',
  'rewardSurface',
];

const COLOR_GROUPS = [
  // A pressed list row has the `track` colour.
  {
    texts: ['text', 'textSecondary', 'link', 'successText', 'dangerText'],
    surfaces: [...PAGE_SURFACES, 'track'],
  },
  {
    texts: ['codeText', 'codeKeyword', 'codeString', 'codeNumber', 'codeBuiltin', 'codeComment'],
    surfaces: PAGE_SURFACES,
  },
  {
    texts: ['consoleText', 'consoleSecondary', 'consoleError', 'consoleInput'],
    surfaces: ['consoleBackground'],
  },
  {
    texts: ['onAccent'],
    surfaces: ['primary', 'success', 'danger', 'reward', ...Object.keys(ACCENT_COLORS)],
  },
  { texts: ['text'], surfaces: ['sky'] },
];

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures #767676 on white as 4.54', () => {
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('keeps a text contrast of 4.5 in the %s theme', (_name, themeColors) => {
  const colors = { ...themeColors, ...ACCENT_COLORS };
  const pairs = COLOR_GROUPS.flatMap(({ texts, surfaces }) =>
    texts.flatMap((text) =>
      surfaces.map((surface) => ({
        text,
        surface,
        contrast: calculateContrast(colors[text], colors[surface]),
      })),
    ),
  );
  expect(pairs.filter(({ contrast }) => contrast < 4.5)).toEqual([]);
});

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('keeps a text contrast of 4.5 on every %s ground', (themeName, { text, textSecondary }) => {
  const groundColors = Object.values(GROUND_COLORS).flatMap((ground) => ground[themeName]);
  const failingColors = groundColors.filter((groundColor) =>
    [text, textSecondary].some((textColor) => calculateContrast(textColor, groundColor) < 4.5),
  );
  expect(failingColors).toEqual([]);
});
