import { resolve } from 'node:path';

const MOST_MEGABYTES = 1_000_000_000;

function wholeNumber(env, name, fallback, max) {
  const text = env[name];
  if (!text) {
    return fallback;
  }
  if (!/^\d+$/.test(text) || Number(text) > max) {
    throw new Error(
      `${name} must be a whole number from 0 to ${max}, not "${text}".`,
    );
  }
  return Number(text);
}

/** The first choice is the default. */
function choice(env, name, choices) {
  const text = env[name] || choices[0];
  if (!choices.includes(text)) {
    throw new Error(`${name} must be ${choices.join(' or ')}, not "${text}".`);
  }
  return text;
}

/** The server's settings, from environment variables. docs/server.md describes each. */
export function readSettings(env) {
  return {
    host: env.HOST || '127.0.0.1',
    port: wholeNumber(env, 'PORT', 8080, 65535),
    databaseUrl: env.DATABASE_URL || null,
    dataDir: resolve(env.DATA_DIR || 'data'),
    trustProxy: env.TRUST_PROXY || 'loopback',
    signInsPerMinute: wholeNumber(env, 'SIGN_INS_PER_MINUTE', 20, 1_000_000),
    signUp: choice(env, 'SIGN_UP', ['open', 'closed']),
    reserveMegabytes: wholeNumber(env, 'RESERVE_MB', 500, MOST_MEGABYTES),
    postgresMegabytes: wholeNumber(env, 'POSTGRES_MB', null, MOST_MEGABYTES),
  };
}
