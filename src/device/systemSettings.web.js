/** A page cannot open the browser's settings; the caller explains the way there. */
export async function openSystemSettings() {
  return false;
}
