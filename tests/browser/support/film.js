import { writeFileSync } from 'node:fs';
import bwip from 'bwip-js';

const [WIDTH, HEIGHT, FPS] = [480, 640, 20];
const CENTRE_Y = HEIGHT * 0.43;

/** Rows of dark (1) and light (0) modules. A bar code has one row. */
function modulesOf(format, text) {
  const [{ sbs, pixs, pixx }] = bwip.raw(format, text, {});
  return sbs
    ? [[...sbs].flatMap((width, bar) => Array(width).fill(1 - (bar % 2)))]
    : Array.from({ length: pixs.length / pixx }, (_, y) =>
        pixs.slice(y * pixx, (y + 1) * pixx),
      );
}

function frameOf({ code, format = 'ean13' }) {
  const frame = Buffer.alloc(WIDTH * HEIGHT * 1.5, 128).fill(
    235,
    0,
    WIDTH * HEIGHT,
  );
  const rows = code ? modulesOf(format, code) : [];
  rows.forEach((row, y) => {
    const scale = Math.floor(320 / row.length);
    const rowHeight = rows.length === 1 ? 120 : scale;
    const left = Math.round((WIDTH - row.length * scale) / 2);
    const top =
      Math.round(CENTRE_Y - (rows.length * rowHeight) / 2) + y * rowHeight;
    for (let line = top; line < top + rowHeight; line++) {
      row.forEach((dark, x) => {
        const start = line * WIDTH + left + x * scale;
        frame.fill(dark ? 16 : 235, start, start + scale);
      });
    }
  });
  return frame;
}

/** Writes a film for Chromium's fake camera. A scene is `{ code, format, ms }`; no code is a blank. */
export function writeFilm(path, scenes) {
  const frames = scenes.flatMap(scene =>
    Array(Math.round((scene.ms * FPS) / 1000))
      .fill([Buffer.from('FRAME\n'), frameOf(scene)])
      .flat(),
  );
  const header = Buffer.from(
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FPS}:1 Ip A1:1 C420jpeg\n`,
  );
  writeFileSync(path, Buffer.concat([header, ...frames]));
}
