/** Opens the browser's file chooser; resolves to a File, or null if it is dismissed. */
export function chooseFile(attributes = {}) {
  const input = document.createElement('input');
  for (const [name, value] of Object.entries(attributes)) {
    input.setAttribute(name, value);
  }
  input.type = 'file';
  input.hidden = true;
  // Safari sends no events to an input outside the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}
