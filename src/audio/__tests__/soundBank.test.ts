import { existsSync, readFileSync } from 'node:fs';
import { BANK_INSTRUMENTS, listPitches } from '../../../scripts/build-sound-bank/soundFont';
import { getInstrumentFileName, type ZoneMap } from '../zoneMap';

test.each(BANK_INSTRUMENTS)('%j has a sample for every pitch, soft and loud', (instrument) => {
  const path = `assets/instruments/${getInstrumentFileName(instrument)}.json`;
  const { audioFileName, zones }: ZoneMap = JSON.parse(readFileSync(path, 'utf8'));
  const hasZone = (pitch: number, velocity: number) =>
    zones.some(
      ([lowest, highest, softest, loudest]) =>
        pitch >= lowest && pitch <= highest && velocity >= softest && velocity <= loudest,
    );
  const silentPitches = listPitches(instrument).filter(
    (pitch) => ![1, 90, 127].every((velocity) => hasZone(pitch, velocity)),
  );
  expect(silentPitches).toEqual([]);
  expect(existsSync(`assets/instruments/${audioFileName}`)).toBe(true);
});

test('an unknown drum kit is the standard kit', () => {
  expect(getInstrumentFileName({ program: 56, isDrumKit: true })).toBe('kit-000');
});
