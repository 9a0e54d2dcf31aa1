/* global performance */

/** Moves a box from a picture's pixels to those of a view that the picture covers. */
export function coverBox(box, picture, view) {
  const scale = Math.max(
    view.width / picture.width,
    view.height / picture.height,
  );
  return {
    x: (box.x - picture.width / 2) * scale + view.width / 2,
    y: (box.y - picture.height / 2) * scale + view.height / 2,
    width: box.width * scale,
    height: box.height * scale,
  };
}

const isInside = fraction => fraction >= 0 && fraction <= 1;

const hasVisibleCentre = ({ x, y, width, height }) =>
  isInside(x + width / 2) && isInside(y + height / 2);

/** A frame for the scan gate, from reads whose boxes are in the view's own units. */
export function toFrame(reads, view) {
  const codes = reads
    // A code that holds bytes rather than text has no value.
    .filter(({ value }) => value)
    .map(({ box, ...read }) => ({
      ...read,
      box: {
        x: box.x / view.width,
        y: box.y / view.height,
        width: box.width / view.width,
        height: box.height / view.height,
      },
    }))
    .filter(({ box }) => hasVisibleCentre(box));
  return { at: performance.now(), codes };
}
