import { RuleTester } from 'eslint';

const rule = require('../workletCalls');

const filename = 'src/example.ts';
const WORKLET = "function getWidth() { 'worklet'; return 1; }";
const STYLE = 'useAnimatedStyle(() => ({ width: getWidth() }));';

function createInvalidCase(messageId: string, code: string) {
  return { filename, code, errors: [{ messageId }] };
}

new RuleTester().run('worklet-calls', rule, {
  valid: [
    `${WORKLET} ${STYLE}`,
    "import { snapTick as getWidth } from './song/grid'; " + STYLE,
    "import { clamp as getWidth } from 'react-native-reanimated'; " + STYLE,
    'function save() {} Gesture.Tap().onEnd(() => scheduleOnRN(save));',
  ].map((code) => ({ filename, code })),
  invalid: [
    createInvalidCase('notWorklet', 'function save() {} Gesture.Tap().onEnd(() => save());'),
    createInvalidCase('notWorklet', `function Row({ getWidth }) { ${STYLE} }`),
    createInvalidCase('notWorklet', "import { clamp as getWidth } from './music/units'; " + STYLE),
    createInvalidCase('notHoisted', `${STYLE} ${WORKLET}`),
    createInvalidCase('reservedName', 'usePanGesture({ onDrop() {} });'),
  ],
});
