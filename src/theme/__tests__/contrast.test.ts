import { createAccentColors, HIGHLIGHT_OPACITY } from '../accents';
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

function blendColors(foreground, background, opacity) {
  const backgroundChannels = parseChannels(background);
  const hexChannels = parseChannels(foreground).map((channel, index) =>
    Math.round(channel * opacity + backgroundChannels[index] * (1 - opacity))
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('')}`;
}

function findLowContrastPairs(textColors, groundColors, minimumRatio = 4.5) {
  return textColors
    .flatMap((text) => groundColors.map((ground) => [text, ground]))
    .filter(([text, ground]) => computeContrast(text, ground) < minimumRatio);
}

describe.each(Object.values(THEME_PRESETS))('$name', ({ colors, isDark }) => {
  const backgroundColors = [
    colors.background,
    colors.surface,
    colors.surfaceRaised,
    colors.surfaceActive,
  ];
  const { sectionColors, partColors, genreColors } = createAccentColors(isDark);
  const accents = [
    colors.recording,
    colors.warning,
    colors.success,
    ...Object.values(sectionColors),
  ];

  test('every text colour reaches 4.5:1 on every ground', () => {
    const textColors = [colors.textPrimary, colors.textSecondary, colors.primary, ...accents];
    expect(findLowContrastPairs(textColors, backgroundColors)).toEqual([]);
  });

  test('text on a highlighted bar reaches 4.5:1', () => {
    const highlights = Object.values(sectionColors).map((color) =>
      blendColors(color, colors.background, HIGHLIGHT_OPACITY),
    );
    expect(findLowContrastPairs([colors.textPrimary, colors.textSecondary], highlights)).toEqual(
      [],
    );
  });

  test('shapes in a part or genre colour reach 3:1 on screens and cards', () => {
    const fills = [...Object.values(partColors), ...Object.values(genreColors)];
    expect(findLowContrastPairs(fills, [colors.background, colors.surface], 3)).toEqual([]);
  });

  test('text on a filled control reaches 4.5:1', () => {
    expect(findLowContrastPairs([colors.onPrimary], [colors.primary])).toEqual([]);
    expect(findLowContrastPairs([colors.onAccent], [colors.recording])).toEqual([]);
    expect(findLowContrastPairs([colors.blackKey], [partColors.recorded])).toEqual([]);
    expect(findLowContrastPairs([colors.onWhiteKey], [colors.whiteKey])).toEqual([]);
  });
});
