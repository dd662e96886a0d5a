// Checks what can be checked of modules/ without an Apple or Android SDK: npm run test:native
import { checkAutolinking } from './native-checks/checkAutolinking';
import { checkNames } from './native-checks/checkNames';
import { checkPermissions } from './native-checks/checkPermissions';
import { checkSyntax } from './native-checks/checkSyntax';
import { listLocalModules } from './native-checks/localModules';

const modules = listLocalModules();
console.log(`Modules: ${modules.map(({ name }) => name).join(', ')}`);

const checks: Record<string, () => string[]> = {
  'Swift and Kotlin syntax': () => checkSyntax(modules),
  Autolinking: () => checkAutolinking(modules),
  'Names in Swift, Kotlin and TypeScript': () => modules.flatMap(checkNames),
  'Info.plist and Android manifest': checkPermissions,
};

for (const [title, runCheck] of Object.entries(checks)) {
  const errors = runCheck();
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
  errors.forEach((error) => console.log(`  ${error}`));
  if (errors.length > 0) process.exitCode = 1;
}
