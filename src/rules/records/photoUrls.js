import { validate as isUuid } from 'uuid';

const MEDIA_PATH = '/media/';
export const photoUrlOf = id => MEDIA_PATH + id;
export const photoIdOf = url => url.slice(MEDIA_PATH.length);
export const isPhotoUrl = value =>
  typeof value === 'string' &&
  value.startsWith(MEDIA_PATH) &&
  isUuid(photoIdOf(value));
