import { newId } from '../ids';

export const PHOTO_EDGE = 1024;
export const PHOTO_QUALITY = 0.8;
export const PHOTO_TYPE = 'image/jpeg';

export const newPhotoName = () => `${newId()}.jpg`;

/** The centred square of a picture, and the edge that it is stored at. */
export function centredSquare({ width, height }) {
  const side = Math.min(width, height);
  return {
    left: Math.floor((width - side) / 2),
    top: Math.floor((height - side) / 2),
    side,
    edge: Math.min(side, PHOTO_EDGE),
  };
}
