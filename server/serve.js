import { fileURLToPath } from 'node:url';
import Fastify from 'fastify';
import { readSettings } from './settings.js';
import { webApp } from './webApp.js';

const WEB_ROOT = fileURLToPath(new URL('../dist', import.meta.url));

/** Runs the server as this process's one job, until it is told to stop. */
export async function serve({ web }) {
  try {
    const { host, port } = readSettings(process.env);
    const app = Fastify();
    if (web) {
      app.register(webApp, { root: WEB_ROOT });
    }
    const address = await app.listen({ host, port });
    console.log(`Stock Count is at ${address}`);
  } catch (error) {
    console.error(`The server could not start. ${error.message}`);
    process.exit(1);
  }
}
