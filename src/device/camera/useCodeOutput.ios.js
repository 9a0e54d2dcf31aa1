import { useEffect, useRef } from 'react';
import { useObjectOutput } from 'react-native-vision-camera';
import { useLatest } from './useLatest.js';

// An ITF-14 is reported under either name.
const ITF_TYPES = ['itf-14', 'interleaved-2-of-5'];
// iOS reports UPC-A as EAN-13 with a leading zero.
const TYPES = [
  'ean-13',
  'ean-8',
  'upc-e',
  'code-128',
  'code-39',
  ...ITF_TYPES,
  'qr',
  'data-matrix',
];
const TICK_MS = 100;
const QUIET_TICKS = 2;

function toReads(objects, camera) {
  try {
    return objects.map(object => ({
      value: object.value,
      format: ITF_TYPES.includes(object.type) ? 'itf' : object.type,
      box: camera.convertScannedObjectCoordinatesToViewCoordinates(object)
        .boundingBox,
    }));
  } catch {
    // The conversion throws while the preview is being attached or removed.
    return null;
  }
}

/**
 * iOS's own code reader. It calls back for each picture that holds a code and is
 * otherwise silent, so the empty frames come from a timer.
 */
export function useCodeOutput({ cameraRef, isRunning, onReads }) {
  // Ticks, not time: after a stall the timer can run ahead of reads that are still queued.
  const quietTicks = useRef(0);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    quietTicks.current = 0;
    const timer = setInterval(() => {
      quietTicks.current += 1;
      if (quietTicks.current >= QUIET_TICKS) {
        onReads([]);
      }
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning, onReads]);

  const onObjectsScanned = useLatest(objects => {
    if (objects.length === 0) {
      return;
    }
    quietTicks.current = 0;
    const reads = toReads(objects, cameraRef.current);
    if (reads) {
      onReads(reads);
    }
  });

  return useObjectOutput({ types: TYPES, onObjectsScanned });
}
