import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { ignoreFailure } from '../support/deviceError.js';
import { toFrame } from './frames.js';
import { STARTING, UNAVAILABLE, ZOOM } from './status.js';
import { useCodeOutput } from './useCodeOutput';
import { useLatest } from './useLatest.js';

/** One run of the phone's camera, from mount to unmount. */
export default function CameraSession({ torch, zoomed, onFrame, onStatus }) {
  const cameraRef = useRef(null);
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const [phase, setPhase] = useState('stopped');
  const [isInterrupted, setInterrupted] = useState(false);
  const isRunning = phase === 'started' && !isInterrupted;

  const onReads = useLatest(reads => {
    // Reads that were under way can still arrive after the camera has gone.
    if (isRunning && cameraRef.current && viewSize.width > 0) {
      onFrame(toFrame(reads, viewSize));
    }
  });
  const output = useCodeOutput({ cameraRef, viewSize, isRunning, onReads });

  useEffect(() => {
    if (isRunning) {
      const { device, maxZoom } = cameraRef.current.controller;
      onStatus({
        state: 'running',
        hasTorch: device.hasTorch,
        hasZoom: maxZoom >= ZOOM,
      });
    } else {
      onStatus(phase === 'failed' ? UNAVAILABLE : STARTING);
    }
    return () => onStatus(STARTING);
  }, [isRunning, phase, onStatus]);

  // Not the torchMode prop: it is applied before the camera runs, never again
  // after an interruption, and reports a superseded change as a camera error.
  useEffect(() => {
    const { controller } = cameraRef.current;
    if (isRunning && controller.device.hasTorch) {
      controller.setTorchMode(torch ? 'on' : 'off').catch(ignoreFailure);
    }
  }, [isRunning, torch]);

  // Nor the zoom prop: Android refuses a zoom before the camera runs, which ends in onError.
  useEffect(() => {
    const { controller } = cameraRef.current;
    if (isRunning && controller.maxZoom >= ZOOM) {
      controller.setZoom(zoomed ? ZOOM : 1).catch(ignoreFailure);
    }
  }, [isRunning, zoomed]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      isActive
      device="back"
      outputs={[output]}
      resizeMode="cover"
      // Android's default SurfaceView ignores clipping and screen transitions.
      implementationMode="compatible"
      // Boxes must follow the screen, however the phone is tilted.
      orientationSource="interface"
      allowHapticsAndSystemSoundsPlayback
      allowBackgroundAudioPlayback
      enableNativeTapToFocusGesture
      onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
      onStarted={() => setPhase('started')}
      onStopped={() => setPhase(last => (last === 'failed' ? last : 'stopped'))}
      onError={() => setPhase('failed')}
      onInterruptionStarted={() => setInterrupted(true)}
      onInterruptionEnded={() => setInterrupted(false)}
    />
  );
}
