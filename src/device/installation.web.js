import { useSyncExternalStore } from 'react';
import { keepRelease, onReleaseKept } from './browser/releases.web.js';
import { onForeground, onReconnect } from './network.web.js';

const listeners = new Set();
let installation = { isInstalled: false, opensOffline: false, keepsData: null };
let installPrompt = null;

// The browser may say that the app can be installed before its data is open.
globalThis.addEventListener?.('beforeinstallprompt', event => {
  installPrompt = event;
});

function report(changes) {
  installation = { ...installation, ...changes };
  listeners.forEach(listener => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Firefox puts the question to the user, who may never answer, so the present state comes first. */
async function askToKeepData() {
  const refused = () => false;
  report({ keepsData: await navigator.storage.persisted().catch(refused) });
  report({ keepsData: await navigator.storage.persist().catch(refused) });
}

/** Asks the browser to keep the app's files and its data. Call it once, when the data is open. */
export function completeInstallation() {
  report({ isInstalled: matchMedia('(display-mode: standalone)').matches });
  askToKeepData();
  // Browsers that refuse a page usually grant an installed app.
  window.addEventListener('appinstalled', () => {
    report({ isInstalled: true });
    askToKeepData();
  });

  keepRelease();
  const retries = [onReconnect(keepRelease), onForeground(keepRelease)];
  onReleaseKept(() => {
    retries.forEach(stop => stop());
    report({ opensOffline: true });
  });
}

/** `{ isInstalled, opensOffline, keepsData }`. `keepsData` is null until the browser has said. */
export const useInstallation = () =>
  useSyncExternalStore(subscribe, () => installation);

/** Shows the browser's own question. False if it has none, and the caller explains the way. */
export async function offerInstall() {
  // Each prompt can be shown once.
  const prompt = installPrompt;
  installPrompt = null;
  await prompt?.prompt();
  return prompt !== null;
}

/** After a failed start the page's SQLite stays broken, and a newer release may be waiting. */
export function reloadApp() {
  window.location.reload();
  return true;
}
