import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule } from 'zxing-wasm/reader';

/** Starts the browser's barcode decoder in Node, from the installed file. */
export function loadDecoder() {
  const { resolve } = createRequire(`${process.cwd()}/`);
  const wasmBinary = readFileSync(
    resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  return prepareZXingModule({
    overrides: { wasmBinary },
    fireImmediately: true,
  });
}
