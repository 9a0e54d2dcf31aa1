/** What a user does to a page, by the names that they see or hear. */
export function asUser(page) {
  const shown = locator => locator.filter({ visible: true }).last();
  const role = (kind, name) =>
    shown(page.getByRole(kind, { name, exact: true }));
  const field = label =>
    shown(
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input, textarea')),
    );
  return {
    page,
    role,
    field,
    tap: (name, kind = 'button') => role(kind, name).click(),
    tapText: text => shown(page.getByText(text, { exact: true })).click(),
    type: (label, text) => field(label).fill(text),
    sees: text => shown(page.getByText(text)).waitFor(),
    seesFigure: name => role('group', name).waitFor(),
    async pickFile(button, file) {
      const chooser = page.waitForEvent('filechooser');
      await role('button', button).click();
      await (await chooser).setFiles(file);
    },
    /** With SCREENSHOTS set to a folder, saves the screen there. */
    async picture(name) {
      if (process.env.SCREENSHOTS) {
        await page.waitForTimeout(300);
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/${name}.png`,
        });
      }
    },
  };
}
