import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { compareSets } from './compareSets';
import type { LocalModule, NativePlatform } from './localModules';

const PLATFORM_TAGS = { apple: 'ios', android: 'android' };

function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join(' '));
}

/** A declaration without a `@platform` tag applies to every platform. */
function appliesToPlatform(node: ts.Node, platform: NativePlatform): boolean {
  const tag = ts.getJSDocTags(node).find(({ tagName }) => tagName.text === 'platform');
  return !tag || tag.comment === PLATFORM_TAGS[platform];
}

/** Returns the members of the interfaces, classes and object types whose names end in `suffix`. */
function listMembers(
  file: ts.SourceFile,
  suffix: string,
  platform: NativePlatform,
): (ts.TypeElement | ts.ClassElement)[] {
  return file.statements
    .filter((statement) => appliesToPlatform(statement, platform))
    .flatMap((statement): readonly (ts.TypeElement | ts.ClassElement)[] => {
      if (ts.isInterfaceDeclaration(statement) || ts.isClassDeclaration(statement)) {
        return statement.name?.text.endsWith(suffix) ? statement.members : [];
      }
      if (ts.isTypeAliasDeclaration(statement) && ts.isTypeLiteralNode(statement.type)) {
        return statement.name.text.endsWith(suffix) ? statement.type.members : [];
      }
      return [];
    })
    .filter((member) => appliesToPlatform(member, platform));
}

/** Returns entries such as `AsyncFunction startInput`. */
function listDeclaredFunctions(file: ts.SourceFile, platform: NativePlatform): string[] {
  return listMembers(file, 'Module', platform)
    .filter((member) => member.name?.getText() !== 'addListener')
    .map((member) => {
      const isAsync = ts.isFunctionLike(member) && member.type?.getText().startsWith('Promise<');
      return `${isAsync ? 'AsyncFunction' : 'Function'} ${member.name?.getText()}`;
    });
}

/** Compares the module, function and event names in `index.ts` with each native definition. */
export function checkNames({ name, directory, implementations }: LocalModule): string[] {
  const indexPath = path.join(directory, 'index.ts');
  const indexText = readFileSync(indexPath, 'utf8');
  const file = ts.createSourceFile(indexPath, indexText, ts.ScriptTarget.Latest, true);
  const moduleNames = findMatches(indexText, /require\w*NativeModule<\w+>\('(\w+)'\)/g);

  return implementations.flatMap(({ platform, sources }) => {
    const text = sources.map((source) => source.text).join('\n');
    const subject = `${name} (${platform})`;
    const events = listMembers(file, 'Events', platform).map((event) => `${event.name?.getText()}`);
    const nativeFunctions = findMatches(text, /\b(AsyncFunction|Function)(?:<.*>)?\("(\w+)"/g);
    const nativeEvents = findMatches(findMatches(text, /\bEvents\((.*?)\)/gs).join(), /"(\w+)"/g);
    return [
      ...compareSets(`${subject} Name`, moduleNames, findMatches(text, /\bName\("(\w+)"\)/g)),
      ...compareSets(subject, listDeclaredFunctions(file, platform), nativeFunctions),
      ...compareSets(`${subject} Events`, events, nativeEvents),
      ...compareSets(`${subject} sendEvent`, events, findMatches(text, /sendEvent\("(\w+)"/g)),
    ];
  });
}
