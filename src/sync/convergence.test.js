import { simulateShops } from '../../tests/support/simulation/simulateShops.js';
import { startTestServer } from '../../tests/support/testServer.js';

// A longer run: SYNC_SEEDS=2000 npx jest src/sync/convergence
const SEEDS = Array.from(
  { length: Number(process.env.SYNC_SEEDS ?? 5) },
  (_, i) => i + 1,
);

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test.each(SEEDS)(
  'phones converge, account for every count and keep accounts apart (seed %i)',
  seed => simulateShops(server, seed),
);
