import { INSTRUMENT_FILES } from '../../../assets/instruments';
import type { ZoneMap } from '../../audio/zoneMap';

export function getInstrumentFiles(fileName: string): [zoneMap: ZoneMap, audioModuleId: number] {
  const requireFiles = INSTRUMENT_FILES[fileName];
  if (!requireFiles) throw new Error(`The sound bank has no instrument "${fileName}"`);
  return requireFiles();
}
