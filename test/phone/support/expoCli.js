/* global afterAll */
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(__dirname, '../../..');
export const BUILD_TIMEOUT_MS = 15 * 60_000;

const NOT_COPIED = /^(\.git|\.expo|node_modules|android|ios|dev|dist|docs|test|test-results)$/;

// Without Jest's own variables, the tools act as they do in a terminal.
const env = { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined };

const npmRun = (cwd, script, args) =>
  promisify(execFile)('npm', ['run', '--silent', script, '--', ...args], {
    cwd,
    env,
    shell: process.platform === 'win32',
  });

/** A path for the enclosing suite to build in. It is removed afterward, pass or fail. */
export function scratchFolder(name) {
  const folder = path.join(os.tmpdir(), `commaback-${name}-${crypto.randomUUID()}`);
  afterAll(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function copyProjectTo(folder) {
  for (const name of fs.readdirSync(ROOT).filter((entry) => !NOT_COPIED.test(entry))) {
    fs.cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
}

export const prebuild = (project) => npmRun(project, 'expo', ['prebuild', '--no-install']);

/** Runs `npm run build:phone` into `folder`, and gives each platform's bundle file. */
export async function exportBundles(folder, ...flags) {
  await npmRun(ROOT, 'build:phone', ['--output-dir', folder, ...flags]);
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(folder, 'metadata.json')));
  return {
    android: path.join(folder, fileMetadata.android.bundle),
    ios: path.join(folder, fileMetadata.ios.bundle),
  };
}
