import { execFileSync } from 'node:child_process';

/** Returns the command's standard output. Throws, with its standard error, when it fails. */
export function runCommand(file: string, args: string[], env: object = {}): string {
  return execFileSync(file, args, {
    encoding: 'utf8',
    env: { ...process.env, ...env },
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

export function runReactNative(args: string[], env: object = {}): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args], env);
}
