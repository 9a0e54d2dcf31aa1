import { useEffect, useRef, useState } from 'react';
import { runCamera } from './browser/runCamera.web.js';
import CameraSurface from './camera/CameraSurface.js';
import {
  DENIED,
  STARTING,
  UNAVAILABLE,
  useStatusReport,
  ZOOM,
} from './camera/status.js';
import { useLatest } from './camera/useLatest.js';
import { ignoreFailure } from './support/deviceError.js';
import { useIsInForeground } from './support/foreground.js';

/** Calls back when the user allows the camera in the browser's site settings. */
function useOnAllowed(isDenied, onAllowed) {
  useEffect(() => {
    if (!isDenied) {
      return undefined;
    }
    const watch = new AbortController();
    navigator.permissions
      .query({ name: 'camera' })
      .then(permission =>
        permission.addEventListener(
          'change',
          () => permission.state === 'granted' && onAllowed(),
          { signal: watch.signal },
        ),
      )
      .catch(ignoreFailure);
    return () => watch.abort();
  }, [isDenied, onAllowed]);
}

/** The browser's twin of CameraView.js, which describes the props. */
export default function CameraView({
  active,
  torch,
  zoomed,
  onFrame,
  onStatus,
  style,
}) {
  const videoRef = useRef(null);
  const isInForeground = useIsInForeground();
  const [status, setStatus] = useState(STARTING);
  const [attempt, setAttempt] = useState(0);
  const reportFrame = useLatest(onFrame);
  const retry = useLatest(() => setAttempt(attempt + 1));

  useStatusReport(status, onStatus);
  useOnAllowed(status === DENIED, retry);

  useEffect(() => {
    if (!active || !isInForeground) {
      return undefined;
    }
    const stop = runCamera(videoRef.current, {
      onStarted: track => {
        const hasTorch = 'torch' in track.getSettings();
        const { zoom } = track.getCapabilities();
        const hasZoom = zoom?.min <= 1 && zoom.max >= ZOOM;
        setStatus({ state: 'running', hasTorch, hasZoom, track });
      },
      onFrame: reportFrame,
      onError: error =>
        setStatus(error.name === 'NotAllowedError' ? DENIED : UNAVAILABLE),
    });
    return () => {
      stop();
      // As on a phone, a refusal stands until the camera is allowed.
      setStatus(last => (last === DENIED ? last : STARTING));
    };
  }, [active, isInForeground, attempt, reportFrame]);

  useEffect(() => {
    const advanced = [
      status.hasTorch && { torch: Boolean(torch) },
      status.hasZoom && { zoom: zoomed ? ZOOM : 1 },
    ].filter(Boolean);
    if (advanced.length > 0) {
      status.track.applyConstraints({ advanced }).catch(ignoreFailure);
    }
  }, [status, torch, zoomed]);

  return (
    <CameraSurface style={style}>
      <video ref={videoRef} muted playsInline aria-hidden style={videoStyle} />
    </CameraSurface>
  );
}

const videoStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
