import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// 32 MB a hash. Each hash records its own cost, so this can rise without locking anyone out.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

// Normalised, since keyboards differ in how they encode an accent.
const derive = (password, salt, { N, r, p }) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, {
    N,
    r,
    p,
    maxmem: 256 * r * (N + p),
  });

export async function hashPassword(password, cost = COST) {
  const salt = randomBytes(16).toString('hex');
  const key = await derive(password, salt, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('hex')].join(
    '$',
  );
}

export async function passwordMatches(password, hash) {
  const [, N, r, p, salt, key] = hash.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  return timingSafeEqual(
    await derive(password, salt, cost),
    Buffer.from(key, 'hex'),
  );
}
