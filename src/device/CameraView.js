import { useEffect, useState } from 'react';
import { useCameraPermission } from 'react-native-vision-camera';
import CameraSession from './camera/CameraSession.js';
import CameraSurface from './camera/CameraSurface.js';
import { DENIED, STARTING, useStatusReport } from './camera/status.js';
import { ignoreFailure } from './support/deviceError.js';
import { useIsInForeground } from './support/foreground.js';

/** Asks once. Android would allow a second question straight after a refusal. */
function usePermission(isNeeded) {
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  const [hasAsked, setAsked] = useState(false);
  const mustAsk = canRequestPermission && !hasAsked;

  useEffect(() => {
    if (isNeeded && mustAsk) {
      requestPermission()
        .catch(ignoreFailure)
        .then(() => setAsked(true));
    }
  }, [isNeeded, mustAsk, requestPermission]);

  return { hasPermission, isDenied: !hasPermission && !mustAsk };
}

/**
 * The back camera, reading codes while `active` and in the foreground.
 *
 * onFrame({ at, codes: [{ value, format, box, isFaint }] }): boxes are fractions of this view.
 * onStatus({ state, hasTorch, hasZoom }): 'starting', 'running', 'denied' or 'unavailable'.
 */
export default function CameraView({
  active,
  torch,
  zoomed,
  onFrame,
  onStatus,
  style,
}) {
  const isInForeground = useIsInForeground();
  const { hasPermission, isDenied } = usePermission(active);
  const [sessionStatus, setSessionStatus] = useState(STARTING);
  useStatusReport(isDenied ? DENIED : sessionStatus, onStatus);

  // A fresh session each time: one that is only paused does not get the camera
  // back on Android after another scanner has used it.
  return (
    <CameraSurface style={style}>
      {active && isInForeground && hasPermission && (
        <CameraSession
          torch={torch}
          zoomed={zoomed}
          onFrame={onFrame}
          onStatus={setSessionStatus}
        />
      )}
    </CameraSurface>
  );
}
