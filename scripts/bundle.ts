import path from 'node:path';

/** Bundles a TypeScript entry into one plain script in .cache/; gives its path. */
export async function bundle(entry: string, name: string): Promise<string> {
  const { build } = await import('vite');
  const outDir = path.resolve('.cache', name);
  await build({
    configFile: false,
    publicDir: false,
    logLevel: 'error',
    build: {
      outDir,
      minify: false,
      lib: { entry, name, formats: ['iife'], fileName: () => 'bundle.js' },
    },
  });
  return path.join(outDir, 'bundle.js');
}
