import { writeFileSync } from 'node:fs';
import bwip from 'bwip-js';

export const FPS = 30;
const [WIDTH, HEIGHT] = [480, 640];

/** Rows of dark (1) and light (0) modules. A bar code has one row. */
export function modulesOf(format, text) {
  const [{ sbs, pixs, pixx }] = bwip.raw(format, text, {});
  return sbs
    ? [[...sbs].flatMap((width, bar) => Array(width).fill(1 - (bar % 2)))]
    : Array.from({ length: pixs.length / pixx }, (_, y) =>
        pixs.slice(y * pixx, (y + 1) * pixx),
      );
}

const blankFrame = () =>
  Buffer.alloc(WIDTH * HEIGHT * 1.5, 128).fill(235, 0, WIDTH * HEIGHT);

function frameOfCode({ code, format = 'ean13' }) {
  const frame = blankFrame();
  const rows = code ? modulesOf(format, code) : [];
  rows.forEach((row, y) => {
    const scale = Math.floor(320 / row.length);
    const rowHeight = rows.length === 1 ? 120 : scale;
    const left = Math.round((WIDTH - row.length * scale) / 2);
    const top =
      Math.round((HEIGHT - rows.length * rowHeight) / 2) + y * rowHeight;
    for (let line = top; line < top + rowHeight; line++) {
      row.forEach((dark, x) => {
        const start = line * WIDTH + left + x * scale;
        frame.fill(dark ? 16 : 235, start, start + scale);
      });
    }
  });
  return frame;
}

function frameOfPicture({ data, width, height }) {
  const frame = blankFrame();
  const corner = ((HEIGHT - height) * WIDTH + WIDTH - width) / 2;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      frame[corner + y * WIDTH + x] = data[(y * width + x) * 4];
    }
  }
  return frame;
}

function framesOf({ pictureAt, ms, ...still }) {
  const length = Math.round((ms * FPS) / 1000);
  return pictureAt
    ? Array.from({ length }, (_, i) => frameOfPicture(pictureAt(i / FPS)))
    : Array(length).fill(frameOfCode(still));
}

/**
 * Writes a film for Chromium's fake camera. A scene is `{ code, format, ms }`, where no code is a
 * blank, or `{ pictureAt(seconds), ms }` for grey RGBA pictures.
 */
export function writeFilm(path, scenes) {
  const frames = scenes
    .flatMap(framesOf)
    .flatMap(frame => [Buffer.from('FRAME\n'), frame]);
  const header = Buffer.from(
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FPS}:1 Ip A1:1 C420jpeg\n`,
  );
  writeFileSync(path, Buffer.concat([header, ...frames]));
}
