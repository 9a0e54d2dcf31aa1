import {
  BarcodeDetector,
  prepareZXingModule,
  purgeZXingModule,
} from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import { ignoreFailure } from '../support/deviceError.js';

const FORMATS = [
  'ean_13',
  'ean_8',
  'upc_a',
  'upc_e',
  'code_128',
  'code_39',
  'qr_code',
];

let loading = null;

function loadDetector() {
  loading ??= prepareZXingModule({
    // Left alone, the library fetches its wasm from a CDN.
    overrides: { locateFile: () => wasmUrl },
    fireImmediately: true,
  }).then(
    () => new BarcodeDetector({ formats: FORMATS }),
    error => {
      loading = null;
      purgeZXingModule();
      throw error;
    },
  );
  return loading;
}

const toRead = ({
  rawValue,
  format,
  boundingBox: { x, y, width, height },
}) => ({
  value: rawValue,
  format: format === 'qr_code' ? 'qr' : format.replace('_', '-'),
  box: { x, y, width, height },
});

self.onmessage = async ({ data: picture, ports: [reply] }) => {
  try {
    const detector = await loadDetector();
    reply.postMessage({ reads: (await detector.detect(picture)).map(toRead) });
  } catch (error) {
    reply.postMessage({ error: String(error) });
  } finally {
    picture.close();
  }
};

loadDetector().catch(ignoreFailure);
