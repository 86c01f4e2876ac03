// `site.ts build` writes the app to dist/ and the viewer to dist/r/.
// `site.ts serve [port]` serves them on loopback, with the relay for rates.
const APP = 'web/vite.config.mts';
const VIEWER = 'viewer/vite.config.mts';

async function run(command?: string, port = '5180') {
  // Both configs import TypeScript from src/, which only Vite's own loader reads.
  process.env.VITE_CONFIG_NATIVE_IGNORE_WARNING = 'true';
  const { build, preview } = await import('vite');
  if (command === 'build') {
    await build({ configFile: APP });
    await build({ configFile: VIEWER });
  } else {
    await preview({ configFile: APP, preview: { port: Number(port) } });
    console.log(`Bill Calculator is at http://127.0.0.1:${port}/`);
  }
}

run(...process.argv.slice(2));
