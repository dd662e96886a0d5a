import { getPercentile } from '../../scripts/benchmark/timing';
import { CLIPPER_KNEE } from '../../src/audio/outputGraph';
import { findBuiltInStyle, listBuiltInStyles } from '../../src/formats/style/builtInStyles';
import { createCoreEngine } from './core/createCoreEngine';
import { measureLoudness } from './support/loudness';
import { measureStyle, type StyleLevels } from './support/measureStyle';

/** A part further below the band than this is masked by it. */
const MIN_PART_LOUDNESS = -18;

const styleIds = listBuiltInStyles().map(({ id }) => id);
const levelsById = new Map<string, StyleLevels>();

beforeAll(async () => {
  const core = createCoreEngine();
  for (const id of styleIds)
    levelsById.set(id, await measureStyle(core, findBuiltInStyle(id)!, 'chorus'));
});

test('the meter reads a full-scale 997 Hz sine in one channel as −3.01 LUFS', () => {
  const left = Float32Array.from({ length: 48000 }, (_, index) =>
    Math.sin((2 * Math.PI * 997 * index) / 48000),
  );
  expect(measureLoudness({ sampleRate: 48000, left, right: new Float32Array(48000) })).toBeCloseTo(
    -3.01,
    1,
  );
});

describe.each(styleIds)('the chorus of %s', (id) => {
  test('is within 3 dB of the median style', () => {
    const median = getPercentile(
      [...levelsById.values()].map(({ loudness }) => loudness),
      0.5,
    );
    expect(Math.abs(levelsById.get(id)!.loudness - median)).toBeLessThanOrEqual(3);
  });

  test('stays below the soft clipper', () => {
    expect(levelsById.get(id)!.peak).toBeLessThan(CLIPPER_KNEE);
  });

  test('has every part audible', () => {
    const parts = Object.entries(levelsById.get(id)!.partLoudness);
    expect(parts.filter(([, loudness]) => loudness < MIN_PART_LOUDNESS)).toEqual([]);
  });
});
