import { fileURLToPath } from 'node:url';
import { buildApp } from './app.js';
import { readSettings } from './settings.js';
import { openStore } from './storage/openStore.js';
import { webApp } from './webApp.js';

const WEB_ROOT = fileURLToPath(new URL('../dist', import.meta.url));

/** Runs the server as this process's one job, until it is told to stop. */
export async function serve({ web }) {
  try {
    const settings = readSettings(process.env);
    const app = buildApp(await openStore(settings), settings);
    if (web) {
      app.register(webApp, { root: WEB_ROOT });
    }
    await app.listen({ host: settings.host, port: settings.port });
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.once(signal, () => app.close());
    }
    console.log(`Stock Count is at ${app.listeningOrigin}`);
  } catch (error) {
    console.error(`The server could not start. ${error.message}`);
    process.exit(1);
  }
}
