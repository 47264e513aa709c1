import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync } from 'node:fs';

import { expect } from '@playwright/test';

const START_TIMEOUT_MS = 120_000;

export interface ProcessDefinition {
  command: string;
  args: string[];
  options?: SpawnOptions;
  /** Receives the process's output so far, and tells whether it is serving. */
  isReady: (output: string) => boolean | Promise<boolean>;
  logPath: string;
}

/** A child process that a test can stop, kill and start again. */
export class ManagedProcess {
  private child: ChildProcess | null = null;

  constructor(private readonly definition: ProcessDefinition) {}

  /** Resolves once the process is serving. Does nothing when it is already running. */
  async start(): Promise<void> {
    if (this.child) {
      return;
    }
    const { command, args, options, isReady, logPath } = this.definition;
    // `detached` gives the process its own group, so that `kill` reaches its children.
    const child = spawn(command, args, { ...options, detached: true });
    await once(child, 'spawn');
    this.child = child;

    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', chunk => {
        output += chunk;
        appendFileSync(logPath, chunk);
      });
    }
    child.on('close', () => (this.child = null));
    await expect
      .poll(() => !this.child || isReady(output), { timeout: START_TIMEOUT_MS })
      .toBe(true);
    if (!this.child) {
      throw new Error(`${command} ${args.join(' ')} exited during start-up:\n${output}`);
    }
  }

  /** Sends `signal` to the main process, as a supervisor does, and waits for its exit. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child?.kill(signal)) {
      await once(this.child, 'close');
    }
  }

  /** Sends SIGKILL to the process and its children, which leaves them no time to clean up. */
  async kill(): Promise<void> {
    if (this.child?.pid) {
      process.kill(-this.child.pid, 'SIGKILL');
      await once(this.child, 'close');
    }
  }
}
