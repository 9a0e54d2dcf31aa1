import { readBarcodes } from 'zxing-wasm/reader';
import { SHARPENINGS, sharpenLines } from './sharpenLines.js';
import { isSure, weighReads } from './weighReads.js';

const BAR_FORMATS = {
  EAN13: 'ean-13',
  EAN8: 'ean-8',
  UPCA: 'upc-a',
  UPCE: 'upc-e',
  Code128: 'code-128',
  Code39: 'code-39',
  ITF: 'itf',
};
const FORMATS = { ...BAR_FORMATS, QRCode: 'qr', DataMatrix: 'data-matrix' };

/** Asked for plain Code39, ZXing guesses at its variants, and reads the SKU `A+B/C` as `Ab#`. */
const namesToRead = formats =>
  Object.keys(formats).map(name => (name === 'Code39' ? 'Code39Std' : name));

const AS_TAKEN = {
  formats: namesToRead(FORMATS),
  // This leaves a GS1 code as a scanner types it, with no brackets round its fields' numbers.
  textMode: 'Plain',
  // Most misreads rest on two or three lines.
  minLineCount: 4,
};
const SHARPENED = {
  formats: namesToRead(BAR_FORMATS),
  textMode: 'Plain',
  binarizer: 'FixedThreshold',
  tryRotate: false,
  tryInvert: false,
  tryDownscale: false,
};
/** A label mostly lies as the last one did, so only one picture in this many is tried both ways. */
const BOTH_WAYS_EVERY = 3;

function toRead({ text, format, symbology, position, lineCount }, toPicture) {
  const corners = Object.values(position).map(toPicture);
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return {
    value: text,
    // ZXing names some variants apart from their family.
    format: FORMATS[format] ?? FORMATS[symbology],
    box: { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y },
    lineCount,
  };
}

async function readAsTaken(picture) {
  const results = await readBarcodes(picture, AS_TAKEN);
  return results.map(result => toRead(result, point => point));
}

async function readSharpened(picture, sharpening, sideways) {
  const { lines, toPicture } = sharpenLines(picture, sharpening, sideways);
  const results = await readBarcodes(lines, SHARPENED);
  return results.map(result => toRead(result, toPicture));
}

const coversCentre = ({ x, y, width, height }, picture) =>
  Math.abs(2 * x + width - picture.width) < width &&
  Math.abs(2 * y + height - picture.height) < height;

/**
 * The browser's decoder. It resolves to the codes in an RGBA picture, with boxes in its pixels.
 * Each picture of a film is sharpened in another way, so that one picture's work stays short.
 */
export function createPictureReader() {
  let pictures = 0;
  let sideways = false;
  return async picture => {
    const turn = pictures++;
    const asTaken = await readAsTaken(picture);
    if (asTaken.some(read => isSure(read) && coversCentre(read.box, picture))) {
      return asTaken;
    }
    const sharpening = SHARPENINGS[turn % SHARPENINGS.length];
    let sharpened = await readSharpened(picture, sharpening, sideways);
    if (sharpened.length === 0 && turn % BOTH_WAYS_EVERY === 0) {
      sharpened = await readSharpened(picture, sharpening, !sideways);
      sideways = sharpened.length > 0 ? !sideways : sideways;
    }
    return weighReads(asTaken, sharpened);
  };
}
