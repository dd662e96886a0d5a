// The browser and jest run worklets as ordinary functions, so they show none of these faults.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { parser } = require('typescript-eslint');

const WORKLET_LIBRARY_PATTERN = /^react-native-(reanimated|worklets)$/;
const WORKLET_HOOK_PATTERN = /^use(Animated(Style|Props|Reaction)|DerivedValue|FrameCallback)$/;
const GESTURE_METHOD_PATTERN = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;
/** The hooks of gesture-handler 3. The Babel plugin recognises them by name alone. */
const RESERVED_HOOK_PATTERN =
  /^use(Tap|Pan|Pinch|Rotation|Fling|LongPress|Native|Manual|Hover)Gesture$/;

function hasWorkletDirective(node) {
  return node?.body?.body?.[0]?.directive === 'worklet';
}

/** Includes the callbacks that the Babel plugin turns into worklets without a directive. */
function isWorklet(node) {
  if (!node.type.includes('Function')) return false;
  const { callee } = node.parent;
  return (
    hasWorkletDirective(node) ||
    WORKLET_HOOK_PATTERN.test(callee?.name) ||
    GESTURE_METHOD_PATTERN.test(callee?.property?.name)
  );
}

function isImportedWorklet({ node, parent }, importerPath) {
  const source = parent.source.value;
  if (!source.startsWith('.')) return WORKLET_LIBRARY_PATTERN.test(source);
  const basePath = path.resolve(path.dirname(importerPath), source);
  const filePath = [`${basePath}.ts`, `${basePath}.tsx`].find(existsSync);
  if (!filePath) return false;
  const { ast } = parser.parseForESLint(readFileSync(filePath, 'utf8'), { filePath });
  return ast.body.some(
    ({ declaration }) =>
      declaration?.id?.name === node.imported?.name && hasWorkletDirective(declaration),
  );
}

function findDefinition(scope, name) {
  return scope && (scope.set.get(name)?.defs[0] ?? findDefinition(scope.upper, name));
}

module.exports = {
  meta: {
    type: 'problem',
    messages: {
      notWorklet: '{{name}} is not a worklet. Add the directive to it, or use scheduleOnRN.',
      notHoisted: 'Worklets are not hoisted. Declare {{name}} before the worklet that calls it.',
      reservedName: 'The Babel plugin would turn the arguments of {{name}} into worklets.',
    },
  },
  create(context) {
    const { sourceCode, filename } = context;

    function findProblem(call) {
      if (RESERVED_HOOK_PATTERN.test(call.callee.name)) return 'reservedName';
      const worklet = sourceCode.getAncestors(call).find(isWorklet);
      const definition = worklet && findDefinition(sourceCode.getScope(call), call.callee.name);
      if (!definition) return null;
      if (definition.type === 'ImportBinding') {
        return isImportedWorklet(definition, filename) ? null : 'notWorklet';
      }
      const [position] = definition.name.range;
      if (position >= worklet.range[0] && position < worklet.range[1]) return null;
      if (!hasWorkletDirective(definition.node.init ?? definition.node)) return 'notWorklet';
      return position > worklet.range[0] ? 'notHoisted' : null;
    }

    return {
      'CallExpression[callee.type="Identifier"]'(node) {
        const messageId = findProblem(node);
        if (messageId) context.report({ node, messageId, data: { name: node.callee.name } });
      },
    };
  },
};
