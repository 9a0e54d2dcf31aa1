// expo-sqlite keeps every database and log in one of the files of this folder.
// It makes six and never more, but adopts any empty file that it finds there.
const POOL_FOLDER = 'expo-sqlite';
const POOL_SIZE = 24;

// A browser lets the last page's busy SQLite worker run on for about 2 s.
const RELEASE_WAIT_MS = 5000;
const RETRY_MS = 50;

const isLocked = error => error.name === 'NoModificationAllowedError';

async function waitUntilFree(file, deadline) {
  for (;;) {
    try {
      (await file.createSyncAccessHandle()).close();
      return;
    } catch (error) {
      if (!isLocked(error) || performance.now() > deadline) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, RETRY_MS));
    }
  }
}

async function preparePool() {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(POOL_FOLDER, { create: true });
  const deadline = performance.now() + RELEASE_WAIT_MS;
  await Promise.all(
    Array.from({ length: POOL_SIZE }, async (_, slot) => {
      const file = await folder.getFileHandle(`slot-${slot}`, { create: true });
      await waitUntilFree(file, deadline);
    }),
  );
}

preparePool().then(
  () => self.postMessage({}),
  error => self.postMessage({ error: String(error) }),
);
