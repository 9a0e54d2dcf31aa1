import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardIcon } from '../../components/display/icons.js';
import { useOverlayShowing } from '../../components/overlays/Overlays.js';
import TextButton from '../../components/controls/TextButton.js';
import { useKeyboardOpen } from '../../components/page/keyboard.js';
import { leaveField } from '../../components/scanning/keyStream.js';
import CameraView from '../../device/CameraView';
import { t } from '../../i18n/index.js';
import { GUTTER, layout } from '../../theme/index.js';
import Page from '../common/Page.js';
import AimingFrame from './AimingFrame.js';
import NoCamera from './NoCamera.js';
import TypedCodeField from './TypedCodeField.js';
import useCameraButtons from './useCameraButtons.js';
import useCameraScans from './useCameraScans.js';

/**
 * The one scanner. It gives `onCode` each raw string, read or typed. With `once` it reads nothing
 * more until that call has finished. `banner`, `card` and `control` are drawn around the camera.
 */
export default function Scanner({
  title,
  onCode,
  once,
  banner,
  card,
  control,
}) {
  const [camera, setCamera] = useState({ state: 'starting' });
  const { torch, zoomed, buttons } = useCameraButtons(camera);
  const [typing, setTyping] = useState(false);
  const handling = useRef(false);
  const focused = useIsFocused();
  const covered = useOverlayShowing();
  const { bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const paddingBottom = 8 + (keyboardOpen ? 0 : bottom);
  const squeezed = typing && keyboardOpen;
  const running = camera.state === 'running';
  const missing = camera.state === 'denied' || camera.state === 'unavailable';

  useEffect(leaveField, []);

  async function handle(raw) {
    if (!handling.current) {
      handling.current = Boolean(once);
      await onCode(raw);
      handling.current = false;
    }
  }

  // The camera runs on under a sheet, so the torch stays lit and nothing has to refocus.
  const readFrame = useCameraScans({
    running,
    isCovered: covered || squeezed || !focused,
    onScan: handle,
  });

  return (
    <Page dark title={title} actions={buttons}>
      {banner}
      <View style={layout.fill}>
        <CameraView
          active={focused}
          torch={torch}
          zoomed={zoomed}
          onFrame={readFrame}
          onStatus={setCamera}
          style={StyleSheet.absoluteFill}
        />
        {missing && <NoCamera state={camera.state} />}
        {!missing && !squeezed && <AimingFrame running={running} />}
        <View style={styles.card}>{card}</View>
      </View>
      <View style={[styles.controls, { paddingBottom }]}>
        {(typing || missing) && (
          <TypedCodeField onCode={handle} autoFocus={typing} />
        )}
        <View style={[layout.row, styles.buttons]}>
          {control}
          {!missing && (
            <TextButton
              icon={KeyboardIcon}
              tone="onDark"
              inBar
              title={t('scanner.typeCode')}
              aria-expanded={typing}
              onPress={() => setTyping(!typing)}
              style={styles.last}
            />
          )}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: 0, right: 0, bottom: 8 },
  controls: { padding: GUTTER, gap: 4 },
  buttons: { flexWrap: 'wrap' },
  last: { marginLeft: 'auto' },
});
