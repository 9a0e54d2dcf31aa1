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
  const pulled = user.page.waitForResponse(/\/sync\/pull/);
  await user.tap('Sync now');
  await pulled;
  await user.sees(/^Synced$/);
}

/** Resolves to the `Authorization` header of the device's next pull. */
export const nextAuthorization = user =>
  user.page
    .waitForRequest(/\/sync\/pull/)
    .then(request => request.headers().authorization);
