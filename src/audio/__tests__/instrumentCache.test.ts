import { CACHE_CAPACITY_BYTES, createInstrumentCache } from '../instrumentCache';
import { getInstrumentFileName } from '../zoneMap';

const toInstruments = (programs: number[]) =>
  programs.map((program) => ({ program, isDrumKit: false }));

/** The cache has room for two instruments. */
function setUp(programsInUse: number[] = []) {
  const loadFile = jest.fn(async () => ({
    zonesByPitch: new Map(),
    byteCount: CACHE_CAPACITY_BYTES / 2,
  }));
  const cache = createInstrumentCache(loadFile, () =>
    toInstruments(programsInUse).map(getInstrumentFileName),
  );
  return {
    loadFile,
    load: (...programs: number[]) => cache.load(toInstruments(programs)),
    listLoaded: () =>
      toInstruments([0, 1, 2, 3]).flatMap((instrument) =>
        cache.get(getInstrumentFileName(instrument)) ? [instrument.program] : [],
      ),
  };
}

test('concurrent and repeated requests decode an instrument once', async () => {
  const { load, loadFile } = setUp();
  await Promise.all([load(0, 0), load(0)]);
  await load(0);
  expect(loadFile).toHaveBeenCalledTimes(1);
});

test('the least recently requested instrument is evicted', async () => {
  const { load, listLoaded } = setUp();
  for (const program of [0, 1, 0, 2]) await load(program);
  expect(listLoaded()).toEqual([0, 2]);
});

test('instruments in use or just requested stay, even past the capacity', async () => {
  const { load, listLoaded } = setUp([0]);
  await load(0, 1);
  await load(2, 3);
  expect(listLoaded()).toEqual([0, 2, 3]);
});

test('a failed instrument is tried again on the next request', async () => {
  const { load, loadFile } = setUp();
  loadFile.mockRejectedValueOnce(new Error('out of memory'));
  expect(await load(0)).toHaveLength(1);
  expect(await load(0)).toEqual([]);
});
