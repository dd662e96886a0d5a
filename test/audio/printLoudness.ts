// node scripts/run.mjs test/audio/printLoudness.ts [--section verse] [STYLE_ID...]
import { parseArgs } from 'node:util';
import { findBuiltInStyle, listBuiltInStyles } from '../../src/formats/style/builtInStyles';
import { SECTION_TYPES } from '../../src/song/song';
import { compileAddon } from './compileAddon';
import { createCoreEngine } from './core/createCoreEngine';
import { measureStyle } from './support/measureStyle';
import { toDecibels } from './support/signal';

async function printLoudness(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { section: { type: 'string', default: 'chorus' } },
  });
  const sectionType = SECTION_TYPES.find((type) => type === values.section);
  if (!sectionType) throw new Error(`--section must be one of ${SECTION_TYPES.join(', ')}`);

  compileAddon();
  const core = createCoreEngine();
  const styleIds = positionals.length > 0 ? positionals : listBuiltInStyles().map(({ id }) => id);
  for (const styleId of styleIds) {
    const style = findBuiltInStyle(styleId);
    if (!style) throw new Error(`"${styleId}" is not the id of a built-in style`);
    const { loudness, peak, partLoudness } = await measureStyle(core, style, sectionType);
    const parts = Object.entries(partLoudness).map(
      ([part, level]) => `${part} ${level.toFixed(1)}`,
    );
    console.log(
      `${styleId}: ${loudness.toFixed(1)} LUFS, peak ${toDecibels(peak).toFixed(1)} dB; ${parts.join(', ')}`,
    );
  }
}

printLoudness().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
