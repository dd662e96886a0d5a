// Fails unless the iOS and Android release bundles build and contain no development code.
import { listBundledFiles } from './listBundledFiles';

const TOOLING_PATH_PATTERN = /^\/(dev|test|scripts)\/|^\/(src|modules)\/.*__tests__\//;

for (const [platform, files] of listBundledFiles()) {
  if (!files.includes('/App.tsx')) {
    throw new Error(`the ${platform} source map does not list /App.tsx`);
  }
  const toolingFiles = files.filter((file) => TOOLING_PATH_PATTERN.test(file));
  if (toolingFiles.length > 0) {
    throw new Error(`the ${platform} bundle contains ${toolingFiles.join(', ')}`);
  }
  console.log(`${platform}: ${files.length} modules, none from dev/, test/ or scripts/`);
}
