// ZXing parts black from white at one level for a whole line, in whole pixels. That loses thin
// bars to blur, glare and distance, so this draws the lines again for it.

/** How many times longer a line is drawn, so that a bar's edge can fall between two pixels. */
const STRETCH = 2;
const WHITE = 0xffffffff;

/** Each value becomes the mean of those within `radius`. */
function smooth(line, radius) {
  const last = line.length - 1;
  const smoothed = new Float32Array(line.length);
  let sum = line[0] * (radius + 1);
  for (let i = 0; i < radius; i++) {
    sum += line[Math.min(i, last)];
  }
  for (let i = 0; i <= last; i++) {
    sum += line[Math.min(i + radius, last)] - line[Math.max(i - radius - 1, 0)];
    smoothed[i] = sum / (2 * radius + 1);
  }
  return smoothed;
}

const blur = (line, radius) => smooth(smooth(line, radius), radius);

/** Half-way between the darkest and the lightest values nearby. */
function midway(line, reach) {
  const levels = new Float32Array(line.length);
  for (let start = 0; start < line.length; start += reach) {
    const end = Math.min(start + 2 * reach, line.length);
    let darkest = Infinity;
    let lightest = 0;
    for (let i = Math.max(start - reach, 0); i < end; i++) {
      darkest = Math.min(darkest, line[i]);
      lightest = Math.max(lightest, line[i]);
    }
    levels.fill((darkest + lightest) / 2, start, start + reach);
  }
  return smooth(levels, reach / 2);
}

/**
 * No one setting suits every label. A line is the mean of `thickness` rows, which lessens noise.
 * `radius` and `amount` are an unsharp mask's, and `levelsOf` gives the grey that parts the bars.
 */
export const SHARPENINGS = [
  { thickness: 4, radius: 1, amount: 5, levelsOf: line => midway(line, 32) },
  { thickness: 4, radius: 2, amount: 2, levelsOf: line => blur(line, 50) },
  { thickness: 8, radius: 2, amount: 5, levelsOf: line => midway(line, 32) },
  { thickness: 3, radius: 1, amount: 2, levelsOf: line => blur(line, 20) },
];

/** Paper beside a code is as grey as its own mean, and must not turn to specks of black. */
const PAPER_MARGIN = 0.98;

function readLine(data, start, { length, thickness, along, across }) {
  const line = new Float32Array(length);
  for (let i = 0; i < length; i++) {
    let sum = 0;
    for (let row = 0; row < thickness; row++) {
      const red = ((start + row) * across + i * along) * 4;
      sum += data[red] + data[red + 1];
    }
    line[i] = sum / (2 * thickness);
  }
  return line;
}

function drawLine(pixels, line, { radius, amount, levelsOf }) {
  const blurred = blur(line, radius);
  const levels = levelsOf(line);
  let before = 0;
  for (let i = 0; i < line.length; i++) {
    const sharp = line[i] + amount * (line[i] - blurred[i]);
    const light = sharp - levels[i] * PAPER_MARGIN;
    pixels[i * STRETCH] = before + light > 0 ? WHITE : 0;
    pixels[i * STRETCH + 1] = light > 0 ? WHITE : 0;
    before = light;
  }
}

/**
 * The middle half of an RGBA picture's rows, or with `sideways` of its columns, as sharp black and
 * white rows. `toPicture` gives a point of them its place in the picture.
 */
export function sharpenLines({ data, width, height }, sharpening, sideways) {
  const { thickness } = sharpening;
  const [length, breadth] = sideways ? [height, width] : [width, height];
  const [along, across] = sideways ? [width, 1] : [1, width];
  const shape = { length, thickness, along, across };
  const first = Math.floor(breadth / 4);
  const count = Math.ceil(breadth / 2 / thickness);

  const pixels = new Uint32Array(count * length * STRETCH);
  for (let row = 0; row < count; row++) {
    drawLine(
      pixels.subarray(row * length * STRETCH),
      readLine(data, first + row * thickness, shape),
      sharpening,
    );
  }

  return {
    lines: {
      data: new Uint8ClampedArray(pixels.buffer),
      width: length * STRETCH,
      height: count,
    },
    toPicture(point) {
      const [x, y] = [point.x / STRETCH, first + (point.y + 0.5) * thickness];
      return sideways ? { x: y, y: x } : { x, y };
    },
  };
}
