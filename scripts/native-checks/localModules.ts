import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export type NativePlatform = 'apple' | 'android';

export interface SourceFile {
  path: string;
  text: string;
}

export interface NativeImplementation {
  platform: NativePlatform;
  /** The class names in `expo-module.config.json`. */
  classNames: string[];
  sources: SourceFile[];
}

export interface LocalModule {
  name: string;
  directory: string;
  implementations: NativeImplementation[];
}

type ModuleConfig = { platforms: NativePlatform[] } & Partial<
  Record<NativePlatform, { modules: string[] }>
>;

const SOURCE_LAYOUTS = {
  apple: { subdirectory: 'ios', extension: '.swift' },
  android: { subdirectory: 'android/src', extension: '.kt' },
};

function readSources(moduleDirectory: string, platform: NativePlatform): SourceFile[] {
  const { subdirectory, extension } = SOURCE_LAYOUTS[platform];
  const directory = path.join(moduleDirectory, subdirectory);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName))
    .map((filePath) => ({ path: filePath, text: readFileSync(filePath, 'utf8') }));
}

export function listLocalModules(): LocalModule[] {
  return readdirSync('modules', { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => {
      const directory = path.join('modules', name);
      const configPath = path.join(directory, 'expo-module.config.json');
      const config: ModuleConfig = JSON.parse(readFileSync(configPath, 'utf8'));
      const implementations = config.platforms.map((platform) => ({
        platform,
        classNames: config[platform]?.modules ?? [],
        sources: readSources(directory, platform),
      }));
      return { name, directory, implementations };
    });
}
