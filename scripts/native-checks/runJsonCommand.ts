import { execFileSync } from 'node:child_process';

/** Runs an installed package's command with `--json`, and parses its output. */
export function runJsonCommand<Output>(...command: string[]): Output {
  const output = execFileSync('npx', ['--no', '--', ...command, '--json'], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return JSON.parse(output);
}
