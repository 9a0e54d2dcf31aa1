/** Chooses from the menu of the Inventories tab, or of a count. */
export async function chooseFromMenu(user, title) {
  await user.tap('More');
  await user.tap(title);
}

/** From the Inventories tab, and back to it. The inventory is named after the file. */
export async function inventoryFromFile(user, name, buffer) {
  await chooseFromMenu(user, 'New inventory from a file');
  await user.pickFile('Choose a file', {
    name,
    mimeType: 'application/octet-stream',
    buffer,
  });
  await user.tap('Import');
  await user.sees('Import finished');
  await user.tap('Done');
}

/** From a count to its differences. */
export async function compareWith(user, name) {
  await chooseFromMenu(user, 'Compare with');
  await user.tap(new RegExp(`^${name}`), 'radio');
  await user.sees('Net difference');
}
