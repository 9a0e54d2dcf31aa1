import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { createScanGate } from '../../rules/camera/gate.js';
import { packOf } from '../../store/camera/packs.js';

/** Returns the camera's `onFrame`, which gives `onScan` each label once. */
export default function useCameraScans({ running, isCovered, onScan }) {
  const dispatch = useDispatch();
  // A code that cannot be looked up passes as unknown, and its scan then shows the failure.
  const [gate] = useState(() =>
    createScanGate(code => dispatch(packOf(code)).catch(() => null)),
  );
  useEffect(() => gate.cameraRestarted(), [gate, running]);

  // A frame can still be waiting for the database when the scanner is left.
  const listener = useRef(null);
  useEffect(() => {
    listener.current = onScan;
    return () => {
      listener.current = null;
    };
  });

  return async frame => {
    const code = await gate.read({ ...frame, isCovered });
    if (code) {
      listener.current?.(code);
    }
  };
}
