import { Dimensions } from 'react-native';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { ignoreFailure } from '../support/deviceError.js';
import { coverBox } from './frames.js';

const FORMATS = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'itf',
  'qr-code',
  'data-matrix',
];

/** The output reports the sensor's size, but ML Kit's boxes are in the upright picture. */
function uprightSize({ width, height }) {
  const long = Math.max(width, height);
  const short = Math.min(width, height);
  // Tablets ignore the app's portrait lock.
  const screen = Dimensions.get('screen');
  return screen.width > screen.height
    ? { width: long, height: short }
    : { width: short, height: long };
}

function toRead({ rawValue, format, boundingBox }, picture, view) {
  const { left, top, right, bottom } = boundingBox;
  const box = { x: left, y: top, width: right - left, height: bottom - top };
  return {
    value: rawValue,
    format: format === 'qr-code' ? 'qr' : format,
    box: coverBox(box, picture, view),
  };
}

/** ML Kit's code reader. It calls back for every picture, with or without codes. */
export function useCodeOutput({ viewSize, onReads }) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: barcodes => {
      const resolution = output.currentResolution;
      if (resolution) {
        const picture = uprightSize(resolution);
        onReads(barcodes.map(barcode => toRead(barcode, picture, viewSize)));
      }
    },
    // This concerns one picture, and the next is already on its way.
    onError: ignoreFailure,
  });
  return output;
}
