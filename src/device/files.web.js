import { chooseFile } from './browser/chooseFile.web.js';
import { failingAs } from './support/deviceError.js';

// The browser reads the file after the click, and does not say when it is done.
const DOWNLOAD_LIFETIME_MS = 60_000;

export async function pickSpreadsheet() {
  // No type filter: on Android it greys out ordinary .csv files.
  const file = await chooseFile();
  return (
    file && {
      name: file.name,
      size: file.size,
      read: () =>
        failingAs(
          'fileNotRead',
          async () => new Uint8Array(await file.arrayBuffer()),
        ),
    }
  );
}

function download({ name, mimeType, bytes }) {
  return failingAs('fileNotWritten', () => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
    return true;
  });
}

export const shareFile = download;
export const saveFile = download;
