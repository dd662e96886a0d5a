import { createAccentColors } from '../accents';
import { parseChannels } from '../color';
import { THEME_PRESETS } from '../presets';

function computeLuminance(color) {
  const [red, green, blue] = parseChannels(color).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(textColors, groundColors) {
  return textColors
    .flatMap((text) => groundColors.map((ground) => [text, ground]))
    .filter(([text, ground]) => computeContrast(text, ground) < 4.5);
}

describe.each(Object.values(THEME_PRESETS))('$name', ({ colors, isDark }) => {
  const grounds = [colors.background, colors.surface, colors.surfaceRaised, colors.surfaceActive];
  const accents = [
    colors.recording,
    colors.warning,
    colors.success,
    ...Object.values(createAccentColors(isDark)).flatMap(Object.values),
  ];

  test('every text colour reaches 4.5:1 on every ground', () => {
    const textColors = [colors.textPrimary, colors.textSecondary, colors.primary, ...accents];
    expect(findLowContrastPairs(textColors, grounds)).toEqual([]);
  });

  test('text on a filled control reaches 4.5:1', () => {
    expect(findLowContrastPairs([colors.onPrimary], [colors.primary])).toEqual([]);
    expect(findLowContrastPairs([colors.onAccent], accents)).toEqual([]);
    expect(findLowContrastPairs([colors.onWhiteKey], [colors.whiteKey])).toEqual([]);
  });
});
