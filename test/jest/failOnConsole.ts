import { format } from 'node:util';

let messages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...parts: unknown[]) => void messages.push(format(...parts));
}

afterEach(() => {
  const loggedMessages = messages;
  messages = [];
  if (loggedMessages.length > 0) {
    throw new Error(`the test logged errors or warnings:\n\n${loggedMessages.join('\n\n')}`);
  }
});
