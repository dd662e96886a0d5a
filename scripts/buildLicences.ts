// Writes the notices of the Licences screen: the sounds, the fonts and every shipped package.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { exportBundles } from './exportBundles';

const OUTPUT_PATH = 'assets/licences/licences.json';

/** Name, summary and notice file of what ships without being an npm package. */
const OTHER_WORKS = [
  ['FluidR3', 'The band’s instruments · MIT', 'assets/instruments/LICENSE.txt'],
  ['Inter', 'The typeface · SIL Open Font License 1.1', 'assets/fonts/OFL.txt'],
  ['Material Design Icons', 'The icons · Apache-2.0', 'assets/licences/icons.txt'],
  ['Ogg, Vorbis and Opus', 'Audio decoding · BSD-3-Clause', 'assets/licences/xiph.txt'],
  ['PFFFT', 'Reverb processing · FFTPACK licence', 'assets/licences/pffft.txt'],
] as const;

interface Notice {
  name: string;
  summary: string;
  text: string;
}

/** Joins hard-wrapped lines, so that the screen wraps each paragraph at its own width. */
function readNoticeText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readManifest(directory: string) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function readPackageNotice(directory: string): Notice {
  const { name, license } = readManifest(directory);
  const fileName = readdirSync(directory).find((candidate) => /^licen[cs]e/i.test(candidate));
  const text = fileName
    ? readNoticeText(path.join(directory, fileName))
    : `${name} is published by its authors under the ${license} licence.`;
  return { name, summary: license, text };
}

function listPackageDirectories(): string[] {
  const bundledDirectories = exportBundles()
    .flatMap(({ sourcePaths }) => sourcePaths)
    .flatMap((file) => /^\/(.*node_modules\/(?:@[^/]+\/)?[^/.][^/]*)\//.exec(file)?.[1] ?? []);
  // A dependency may ship native code without being in a JavaScript bundle.
  const dependencyDirectories = Object.keys(readManifest('.').dependencies).map(
    (name) => `node_modules/${name}`,
  );
  return [...new Set([...bundledDirectories, ...dependencyDirectories])];
}

const packageNotices = new Map(
  listPackageDirectories()
    .map(readPackageNotice)
    .map((notice) => [notice.name, notice]),
);
const notices: Notice[] = [
  ...OTHER_WORKS.map(([name, summary, filePath]) => ({
    name,
    summary,
    text: readNoticeText(filePath),
  })),
  ...[...packageNotices.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  ),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${notices.length} notices`);
