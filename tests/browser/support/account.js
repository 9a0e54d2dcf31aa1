import { openShop } from './shop.js';
import { startCount, stockCatalogue } from './steps.js';

export const EMAIL = 'ana@example.com';
export const PASSWORD = 'una clave larga';

/** `button` is 'Sign in' or 'Create account'. */
export async function signIn(user, button) {
  await user.tap('Settings', 'tab');
  await user.tap(button);
  await user.type('E-mail', EMAIL);
  await user.type('Password', PASSWORD);
  await user.picture('sign-in');
  await user.tap(button);
}

/** Waits for the run's pull, since the header may still say "Synced" from the run before. */
export async function sync(user) {
  await user.tap('Settings', 'tab');
  const pulled = user.page.waitForResponse(/\/sync\/pull(?!.*limit=0)/);
  await user.tap('Sync now');
  await pulled;
  await user.sees(/^Synced$/);
}

/** Resolves to the `Authorization` header of the device's next pull. */
export const nextAuthorization = user =>
  user.page
    .waitForRequest(/\/sync\/pull/)
    .then(request => request.headers().authorization);

/** A shop whose owner has two items and an open, empty inventory in a new account. */
export async function openAccount(context) {
  const shop = await openShop(context);
  const owner = await shop.newDevice({ online: true });
  await stockCatalogue(owner);
  await startCount(owner);
  await owner.tap('Back');
  await signIn(owner, 'Create account');
  await owner.sees(/^Synced$/);
  return { shop, owner };
}

export const seesAlert = (user, text) =>
  user.role('alert').filter({ hasText: text }).waitFor();

export async function deleteAccount(user) {
  await user.tap('Delete account');
  await user.type('Type DELETE to confirm', 'delete');
  await user.tap('Delete everything');
}
