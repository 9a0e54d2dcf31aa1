// A browser has no keychain; its storage is private to this site.
const storageKey = key => `secret:${key}`;

export async function readSecret(key) {
  return localStorage.getItem(storageKey(key));
}

export async function writeSecret(key, value) {
  localStorage.setItem(storageKey(key), value);
}

export async function deleteSecret(key) {
  localStorage.removeItem(storageKey(key));
}
