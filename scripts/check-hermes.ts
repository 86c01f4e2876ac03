/**
 * Runs the core's cases on Hermes, the phone's JavaScript engine, and exits
 * non-zero on any mismatch. Usage: tsx scripts/check-hermes.ts
 */
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { bundle } from './bundle';

const HERMES_FOLDERS: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** @babel/core ships no types. */
const babel: {
  transformSync(code: string, options: object): { code: string };
} = createRequire(__filename)('@babel/core');

const forHermes = (file: string) =>
  babel.transformSync(readFileSync(file, 'utf8'), {
    filename: file,
    configFile: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        { unstable_transformProfile: 'default', enableBabelRuntime: false },
      ],
    ],
  }).code;

bundle('scripts/hermes/cases.ts', 'hermes').then(script => {
  const sources = ['scripts/hermes/prelude.js', script];
  writeFileSync(script, sources.map(forHermes).join('\n'));
  const folder = HERMES_FOLDERS[process.platform];
  const { status, error } = spawnSync(
    `node_modules/hermes-engine-cli/${folder}/hermes`,
    ['-w', script],
    { stdio: 'inherit' },
  );
  if (error) {
    throw error;
  }
  process.exitCode = status ?? 1;
});
