// Fails unless the iOS and Android release bundles build, are styled, and contain no development code.
import { exportBundles } from './exportBundles';

const TOOLING_PATH_PATTERN = /^\/(dev|test|scripts)\/|^\/(src|modules)\/.*__tests__\//;
const COMPILED_RULE_PATTERN = /["']bg-surface["']:\s*\{/;

for (const { platform, code, sourcePaths } of exportBundles()) {
  if (!sourcePaths.includes('/App.tsx')) {
    throw new Error(`the ${platform} source map does not list /App.tsx`);
  }
  // NativeWind bundles an empty rule set, without an error, if its cache file was cleared meanwhile.
  if (!COMPILED_RULE_PATTERN.test(code)) {
    throw new Error(`the ${platform} bundle has no compiled rule for the class bg-surface`);
  }
  const toolingFiles = sourcePaths.filter((file) => TOOLING_PATH_PATTERN.test(file));
  if (toolingFiles.length > 0) {
    throw new Error(`the ${platform} bundle contains ${toolingFiles.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/, test/ or scripts/`);
}
