import { prepareZXingModule, purgeZXingModule } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import { createPictureReader } from '../camera/decoder/readPicture.js';
import { ignoreFailure } from '../support/deviceError.js';

const readPicture = createPictureReader();
const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true });
let loading = null;

function loadDecoder() {
  loading ??= prepareZXingModule({
    // Left alone, the library fetches its wasm from a CDN.
    overrides: { locateFile: () => wasmUrl },
    fireImmediately: true,
  }).catch(error => {
    loading = null;
    purgeZXingModule();
    throw error;
  });
  return loading;
}

/** The picture covers the view, so its edges are out of sight and not worth decoding. */
function shownPart(picture, view) {
  const scale = Math.min(
    picture.width / view.width,
    picture.height / view.height,
  );
  const width = Math.round(view.width * scale);
  const height = Math.round(view.height * scale);
  Object.assign(canvas, { width, height });
  context.drawImage(
    picture,
    Math.round((width - picture.width) / 2),
    Math.round((height - picture.height) / 2),
  );
  return context.getImageData(0, 0, width, height);
}

self.onmessage = async ({ data: { picture, view }, ports: [reply] }) => {
  try {
    await loadDecoder();
    const part = shownPart(picture, view);
    const shown = { width: part.width, height: part.height };
    reply.postMessage({ reads: await readPicture(part), shown });
  } catch (error) {
    reply.postMessage({ error: String(error) });
  } finally {
    picture.close();
  }
};

loadDecoder().catch(ignoreFailure);
