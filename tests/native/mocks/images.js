// The image picker, cropper and manipulator. A picture is a JPEG with no pixels,
// whose comment holds its size and EXIF data.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { Platform } from 'react-native';
import {
  cameraState,
  folders,
  nativeError,
  pathOfUri,
  state,
  writeFileBytes,
} from '../state.js';

const JPEG_START = [0xff, 0xd8, 0xff, 0xfe];
const JPEG_END = [0xff, 0xd9];
const CROPPER_FOLDER = `${folders.caches}/react-native-image-crop-picker`;

export const describePicture = bytes =>
  JSON.parse(Buffer.from(bytes.slice(JPEG_START.length + 2, -JPEG_END.length)));

const readPicture = uri => describePicture(fs.readFileSync(pathOfUri(uri)));

function writePicture(folder, picture) {
  const file = `${folder}/${randomUUID()}.jpg`;
  const comment = Buffer.from(JSON.stringify(picture));
  fs.mkdirSync(folder, { recursive: true });
  writeFileBytes(
    file,
    Buffer.from([
      ...JPEG_START,
      0,
      comment.length + 2,
      ...comment,
      ...JPEG_END,
    ]),
  );
  return file;
}

function takeNextPhoto() {
  if (!state.nextPhoto) {
    return { didCancel: true };
  }
  const { width = 4000, height = 3000, isDamaged } = state.nextPhoto;
  state.nextPhoto = null;
  const exif = { GPSLatitude: -33.45 };
  const file = writePicture(folders.temporary, { width, height, exif });
  if (isDamaged) {
    fs.truncateSync(file, 10);
  }
  return { assets: [{ uri: `file://${file}`, width, height }] };
}

export const imagePicker = {
  async launchCamera() {
    if (!cameraState.present) {
      return { errorCode: 'camera_unavailable' };
    }
    return cameraState.permission === 'granted'
      ? takeNextPhoto()
      : { errorCode: 'others', errorMessage: 'Manifest.permission.CAMERA' };
  },
  launchImageLibrary: async () =>
    state.galleryPermission === 'granted'
      ? takeNextPhoto()
      : { errorCode: 'permission' },
};

export const cropper = {
  async openCropper({ path, width, height }) {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid && Platform.Version <= 29) {
      throw nativeError(
        'E_NO_LIBRARY_PERMISSION',
        'User did not grant library permission.',
      );
    }
    const { exif } = readPicture(path);
    if (state.cancelCrop) {
      throw nativeError('E_PICKER_CANCELLED', 'User cancelled image selection');
    }
    const cropped = { width, height, exif };
    const file = writePicture(CROPPER_FOLDER, cropped);
    return {
      width,
      height,
      mime: 'image/jpeg',
      // Android resizes the crop into a second file, in another folder.
      path: isAndroid
        ? `file://${writePicture(folders.temporary, cropped)}`
        : file,
    };
  },
  clean: async () =>
    fs.rmSync(CROPPER_FOLDER, { recursive: true, force: true }),
};

function manipulate(uri) {
  const steps = [];
  const addStep = step => {
    steps.push(step);
    return context;
  };
  const context = {
    crop: ({ originX, originY, width, height }) =>
      addStep(size => {
        if (originX + width > size.width || originY + height > size.height) {
          throw nativeError('ERR_IMAGE_INVALID_CROP', 'Invalid crop options');
        }
        return { width, height };
      }),
    resize: size => addStep(() => size),
    async renderAsync() {
      const { width, height } = steps.reduce(
        (size, step) => step(size),
        readPicture(uri),
      );
      const saveAsync = async ({ format }) => {
        const folder = `${folders.caches}/ImageManipulator`;
        const file = writePicture(folder, { width, height, format });
        return { uri: `file://${file}`, width, height };
      };
      return { width, height, saveAsync, release() {} };
    },
    release() {},
  };
  return context;
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};
