#!/usr/bin/env node
import { serve } from './serve.js';

const USAGE = `Usage: stock-count

Serves the Stock Count app and its API. Its settings are environment variables:

  HOST          the address to listen on (127.0.0.1)
  PORT          the port (8080)
  DATA_DIR      the folder for accounts and synced data (./data)
  DATABASE_URL  a PostgreSQL database to use instead`;

const [argument] = process.argv.slice(2);
if (argument === undefined) {
  serve({ web: true });
} else if (['--help', '-h'].includes(argument)) {
  console.log(USAGE);
} else {
  // Ignoring `--port 3000` would leave the user looking at the wrong address.
  console.error(`Unknown argument "${argument}".\n\n${USAGE}`);
  process.exitCode = 2;
}
