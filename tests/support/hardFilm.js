import { modulesOf } from '../browser/support/film.js';
import { ean13, seededRandom } from './shopData.js';

const [WIDTH, HEIGHT] = [480, 360];
/** The label is drawn as one line of light, with this many samples to a pixel. */
const FINE = 4;
const QUIET_MODULES = 10;
const PACK = 0.45;

/** The seed of a film that ZXing reads only when it is sharpened. */
export const TOO_BLURRED_FOR_ZXING = 14;

const bell = distance => Math.exp(-(distance ** 2) / 2);

function blurred(line, sigma) {
  const reach = Math.ceil(3 * sigma);
  const weights = Array.from({ length: 2 * reach + 1 }, (_, i) =>
    bell((i - reach) / sigma),
  );
  const total = weights.reduce((sum, weight) => sum + weight);
  return line.map((_, at) => {
    let sum = 0;
    for (let i = 0; i < weights.length; i++) {
      sum += weights[i] * (line[at + i - reach] ?? PACK);
    }
    return sum / total;
  });
}

/** From 0 (ink) to 1 (paper), across a label that wraps `curve` radians each way round a can. */
function lightAcross(modules, { pixelsPerModule, curve, blur }) {
  const half = modules.length / 2;
  const radius = (half * pixelsPerModule) / curve;
  const sharp = Float32Array.from({ length: WIDTH * FINE }, (_, i) => {
    const angle = Math.asin((i / FINE - WIDTH / 2) / radius);
    const fromMiddle = (angle / curve) * half;
    return Math.abs(fromMiddle) < half + QUIET_MODULES
      ? (1 - (modules[Math.floor(fromMiddle + half)] ?? 0)) * Math.cos(angle)
      : PACK;
  });
  return blurred(sharp, blur * pixelsPerModule * FINE);
}

/** A hand-held EAN-13 with blur, noise, glare, curve and sway. `pictureAt(seconds)` gives RGBA. */
export function hardFilm(seed) {
  const random = seededRandom(seed);
  const between = (least, most) => least + random() * (most - least);
  function wave(size) {
    const [speed, phase] = [between(1.5, 5), between(0, 7)];
    return seconds => size * Math.sin(speed * seconds + phase);
  }

  const code = ean13(Math.floor(random() * 1e9));
  const [modules] = modulesOf('ean13', code);
  const size = between(2.2, 3.8);
  const blur = between(0.1, 0.65);
  const curve = between(0.05, 0.7);
  const noise = between(2, 14);
  const [ink, paper] = [between(20, 60), between(130, 220)];
  const [glare, glareSize] = [between(0, 80), between(25, 70)];
  const [glareX, glareY] = [between(140, 340), between(140, 220)];
  const lean = between(-0.12, 0.12);
  const halfHeight = size * between(12, 28);
  const sway = { x: wave(14), y: wave(10), lean: wave(0.05) };
  const [nearness, focus] = [wave(0.05), wave(0.2)];
  const grain = Float32Array.from(
    { length: 2 * WIDTH * HEIGHT },
    () => noise * 2 * (random() + random() + random() - 1.5),
  );

  function pictureAt(seconds) {
    const light = lightAcross(modules, {
      pixelsPerModule: size * (1 + nearness(seconds)),
      blur: blur * (1 + focus(seconds)),
      curve,
    });
    const [swayX, swayY] = [sway.x(seconds), sway.y(seconds)];
    const angle = lean + sway.lean(seconds);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const glareAcross = Array.from({ length: WIDTH }, (_, x) =>
      bell((x - glareX + swayX) / glareSize),
    );
    const grainStart = Math.floor(random() * WIDTH * HEIGHT);
    const data = new Uint8ClampedArray(WIDTH * HEIGHT * 4).fill(255);
    for (let y = 0; y < HEIGHT; y++) {
      const glareHere = glare * bell((y - glareY + swayY) / glareSize);
      const dy = y - HEIGHT / 2 - swayY;
      for (let x = 0; x < WIDTH; x++) {
        const dx = x - WIDTH / 2 - swayX;
        const across = Math.round((dx * cos + dy * sin + WIDTH / 2) * FINE);
        const isOnLabel =
          Math.abs(dy * cos - dx * sin) < halfHeight &&
          across >= 0 &&
          across < light.length;
        const pixel = y * WIDTH + x;
        const grey =
          ink +
          (paper - ink) * (isOnLabel ? light[across] : PACK) +
          glareHere * glareAcross[x] +
          grain[grainStart + pixel];
        data[pixel * 4] = data[pixel * 4 + 1] = data[pixel * 4 + 2] = grey;
      }
    }
    return { data, width: WIDTH, height: HEIGHT };
  }

  return { code, pictureAt };
}
