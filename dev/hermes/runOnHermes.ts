import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { transformFileSync } from '@babel/core';
import { runExpo } from '@dev/scripts/runExpo';

const VM_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const VM_PATH = `node_modules/hermes-engine-cli/${VM_DIRECTORIES[process.platform]}/hermes`;
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** The Linux builds of the Hermes compiler and VM are for x86-64 only. */
export const CAN_RUN_HERMES = process.platform !== 'linux' || process.arch === 'x64';

/**
 * Bundles an entry that calls `defineHermesProgram`, as a release build does, and returns the path
 * of the script. The entry must not import React Native.
 */
export function bundleForHermes(entryPath: string, outputDirectory: string): string {
  const scriptPath = join(outputDirectory, 'program.js');
  runExpo([
    'export:embed',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    `--entry-file=${resolve(entryPath)}`,
    `--bundle-output=${scriptPath}`,
  ]);
  // The standalone VM is older than the phone's, and lacks classes and block scoping.
  const transformed = transformFileSync(scriptPath, {
    configFile: false,
    compact: false,
    sourceType: 'script',
    presets: [
      ['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }],
    ],
  });
  writeFileSync(scriptPath, transformed?.code ?? '');
  return scriptPath;
}

/** `input` and the result cross as JSON. Throws with the VM's stack when the program throws. */
export function runOnHermes<Result>(scriptPath: string, input: unknown): Result {
  // The VM reads no file but its script, so the input becomes the script's first line.
  const inputLine = `globalThis.programInput = ${JSON.stringify(JSON.stringify(input))};`;
  const runPath = `${scriptPath}.run.js`;
  writeFileSync(runPath, inputLine + readFileSync(scriptPath, 'utf8'));
  const output = execFileSync(VM_PATH, ['-O', '-w', runPath], {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  const lastLine = output.trimEnd().split('\n').at(-1) ?? '';
  if (!lastLine.startsWith('{"result"')) {
    throw new Error(`The program at scriptPath=${scriptPath} returned no result:\n${output}`);
  }
  return (JSON.parse(lastLine) as { result: Result }).result;
}
