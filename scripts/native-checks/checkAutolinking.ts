import type { LocalModule, NativeImplementation, NativePlatform } from './localModules';
import { runJsonCommand } from './runJsonCommand';

interface LinkedModule {
  packageName: string;
  /** Android only. */
  projects?: { sourceDir: string }[];
}

export function resolveExpoModules(platform: NativePlatform): LinkedModule[] {
  const command = ['expo-modules-autolinking', 'resolve', '--platform', platform];
  return runJsonCommand<{ modules: LinkedModule[] }>(...command).modules;
}

/** `className` is qualified with its package on Android. */
function definesClass({ sources }: NativeImplementation, className: string): boolean {
  const packageName = className.split('.').slice(0, -1).join('.');
  const declaration = new RegExp(`class ${className.split('.').pop()}\\s*: Module\\b`);
  return sources.some(
    ({ text }) =>
      declaration.test(text) && (packageName === '' || text.includes(`package ${packageName}\n`)),
  );
}

export function checkAutolinking(modules: LocalModule[]): string[] {
  const linkedModules = {
    apple: resolveExpoModules('apple'),
    android: resolveExpoModules('android'),
  };

  return modules.flatMap(({ name, implementations }) =>
    implementations.flatMap((implementation) => {
      const { platform, classNames } = implementation;
      if (!linkedModules[platform].some(({ packageName }) => packageName === name)) {
        return [`${name}: not resolved for ${platform}`];
      }
      if (classNames.length === 0) return [`${name}: no module class is listed for ${platform}`];
      return classNames
        .filter((className) => !definesClass(implementation, className))
        .map((className) => `${name}: no ${platform} source defines ${className}`);
    }),
  );
}
