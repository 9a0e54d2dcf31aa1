/**
 * The aiming frame's size, as fractions of the camera view. It is centred, because iOS looks for
 * bar codes along lines through the picture's centre.
 */
export const AIM = { width: 0.8, height: 0.34 };

const offCentre = ({ box }) => [
  Math.abs(box.x + box.width / 2 - 0.5),
  Math.abs(box.y + box.height / 2 - 0.5),
];

const distance = code => Math.hypot(...offCentre(code));

function isAimedAt(code) {
  const [across, down] = offCentre(code);
  return across <= AIM.width / 2 && down <= AIM.height / 2;
}

/** The codes centred inside the aiming frame, the nearest to its middle first. */
export const aimedCodes = codes =>
  codes.filter(isAimedAt).sort((a, b) => distance(a) - distance(b));
