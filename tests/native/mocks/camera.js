// react-native-vision-camera and its Android barcode scanner.
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { AppState, View } from 'react-native';
import { cameraState } from '../state.js';

export const VIEW = { x: 0, y: 0, width: 360, height: 640 };

// The sensor lies on its side; upright, its picture overflows the view's width.
const SENSOR = { width: 1280, height: 960 };
const SHOWN = { width: 480, height: 640, left: -60 };
const PIXELS_PER_POINT = SENSOR.width / SHOWN.height;

const STATUSES = {
  granted: 'authorized',
  denied: 'denied',
  unasked: 'not-determined',
};

async function requestCameraPermission() {
  if (cameraState.permission === 'unasked') {
    cameraState.timesAsked += 1;
    cameraState.permission = cameraState.answer;
  }
  return cameraState.permission === 'granted';
}

const permissionStatus = () => STATUSES[cameraState.permission];

function useCameraPermission() {
  const [status, setStatus] = useState(permissionStatus);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        setStatus(permissionStatus());
      }
    });
    return () => subscription.remove();
  }, []);
  const requestPermission = useCallback(async () => {
    const isGranted = await requestCameraPermission();
    setStatus(permissionStatus());
    return isGranted;
  }, []);
  return {
    status,
    requestPermission,
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
  };
}

const controller = {
  get device() {
    return { hasTorch: cameraState.hasTorch };
  },
  get maxZoom() {
    return cameraState.maxZoom;
  },
  async setZoom(zoom) {
    if (!cameraState.session || zoom < 1 || zoom > cameraState.maxZoom) {
      throw new Error('Camera is not active, or `zoom` is out of range');
    }
    cameraState.zoom = zoom;
  },
  async setTorchMode(mode) {
    if (!cameraState.session || !cameraState.hasTorch) {
      throw new Error('Camera is not active, or has no torch');
    }
    cameraState.torch = mode === 'on';
  },
};

/** iOS measures in fractions of the sensor's picture, which is a quarter turn from upright. */
function toViewBox({ x, y, width, height }) {
  return {
    x: (1 - y - height) * SHOWN.width + SHOWN.left,
    y: x * SHOWN.height,
    width: height * SHOWN.width,
    height: width * SHOWN.height,
  };
}

function Camera({ ref, ...props }) {
  const latest = useRef(props);
  latest.current = props;

  useImperativeHandle(ref, () => ({
    controller: cameraState.present ? controller : undefined,
    convertScannedObjectCoordinatesToViewCoordinates: object => ({
      ...object,
      boundingBox: toViewBox(object.boundingBox),
    }),
  }));

  useEffect(() => {
    latest.current.onLayout({ nativeEvent: { layout: VIEW } });
    if (cameraState.present) {
      cameraState.session = latest;
      latest.current.onStarted();
    } else {
      latest.current.onError(new Error('No Camera at position back'));
    }
    return () => {
      // On Android, ending any session takes the camera from all of them.
      cameraState.session = null;
      cameraState.torch = false;
      cameraState.zoom = 1;
    };
  }, []);

  return <View testID="camera" />;
}

const IOS_TYPES = { 'upc-a': 'ean-13', itf: 'interleaved-2-of-5' };

const iosObject = ({ value, format, box }) => ({
  type: IOS_TYPES[format] ?? format,
  value: format === 'upc-a' ? `0${value}` : value,
  boundingBox: {
    x: box.y / SHOWN.height,
    y: 1 - (box.x + box.width - SHOWN.left) / SHOWN.width,
    width: box.height / SHOWN.height,
    height: box.width / SHOWN.width,
  },
});

function useObjectOutput({ types, onObjectsScanned }) {
  return {
    see(codes) {
      const objects = codes
        .map(iosObject)
        .filter(object => types.includes(object.type));
      // With nothing in view, iOS does not call at all.
      if (objects.length > 0) {
        onObjectsScanned(objects);
      }
    },
  };
}

/** ML Kit measures in pixels of the upright picture. */
const mlKitBarcode = ({ value, format, box }) => ({
  rawValue: value,
  format: format === 'qr' ? 'qr-code' : format,
  boundingBox: {
    left: (box.x - SHOWN.left) * PIXELS_PER_POINT,
    right: (box.x + box.width - SHOWN.left) * PIXELS_PER_POINT,
    top: box.y * PIXELS_PER_POINT,
    bottom: (box.y + box.height) * PIXELS_PER_POINT,
  },
});

function useBarcodeScannerOutput({ barcodeFormats, onBarcodeScanned }) {
  return {
    currentResolution: SENSOR,
    see: codes =>
      onBarcodeScanned(
        codes
          .map(mlKitBarcode)
          .filter(barcode => barcodeFormats.includes(barcode.format)),
      ),
  };
}

export const visionCamera = {
  Camera,
  VisionCamera: { requestCameraPermission },
  useCameraPermission,
  useObjectOutput,
};

export const barcodeScanner = { useBarcodeScannerOutput };
