#!/usr/bin/env node
import { copyData, resetPassword } from './commands.js';
import { serve } from './serve.js';
import { readSettings } from './settings.js';

const USAGE = `Usage: stock-count [command]

With no command, serves the Stock Count app and its API.

  reset-password EMAIL  gives an account a new password, and signs its devices out
  copy-to-postgres      copies everything in DATA_DIR to DATABASE_URL

Its settings are environment variables:

  HOST          the address to listen on (127.0.0.1)
  PORT          the port (8080)
  DATA_DIR      the folder for accounts and synced data (./data)
  DATABASE_URL  a PostgreSQL database to use instead
  SIGN_UP       open, or closed to refuse new accounts (open)
  RESERVE_MB    the free disk below which photos and sign-ups are refused (500)`;

const COMMANDS = new Map([
  ['reset-password', { run: resetPassword, takes: ['EMAIL'] }],
  ['copy-to-postgres', { run: copyData, takes: [] }],
]);

function fail(message, exitCode) {
  console.error(message);
  process.exitCode = exitCode;
}

/** Ignoring `--port 3000` would leave the user looking at the wrong address. */
function misuseOf(name, values) {
  const { takes } = COMMANDS.get(name) ?? {};
  if (!takes || values.length > takes.length) {
    return `Unknown argument "${takes ? values[takes.length] : name}".`;
  }
  return values.length < takes.length ? `${name} needs ${takes}.` : null;
}

async function runCommand(name, values) {
  const misuse = misuseOf(name, values);
  if (misuse) {
    fail(`${misuse}\n\n${USAGE}`, 2);
    return;
  }
  try {
    const { run } = COMMANDS.get(name);
    console.log(await run(readSettings(process.env), ...values));
  } catch (error) {
    fail(`${name} failed. ${error.message}`, 1);
  }
}

const [first, ...rest] = process.argv.slice(2);
if (first === undefined) {
  serve({ web: true });
} else if (['--help', '-h'].includes(first)) {
  console.log(USAGE);
} else {
  runCommand(first, rest);
}
