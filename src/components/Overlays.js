import {
  createContext,
  Fragment,
  useCallback,
  useContext,
  useState,
} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/index.js';
import useKeyboardOpen from './useKeyboardOpen.js';

const OpenContext = createContext(null);
const ShowingContext = createContext(false);

/**
 * `open(close => <Panel />, options)` shows a sheet, or a dialog with `{ dialog: true }`. It
 * resolves to the value given to `close`, once the panel has gone, so it is safe to navigate then.
 * With `{ holdsText: true }`, a stray tap outside does not close it.
 */
export const useOverlay = () => useContext(OpenContext);
export const useOverlayShowing = () => useContext(ShowingContext);

let opened = 0;

/** The app's only modal. Panels take turns in it, since iOS cannot present two at once. */
export function Overlays({ children }) {
  const [waiting, setWaiting] = useState([]);
  const [closing, setClosing] = useState(null);
  const open = useCallback(
    (render, options) =>
      new Promise(resolve => {
        const panel = { key: ++opened, render, resolve, ...options };
        setWaiting(panels => [...panels, panel]);
      }),
    [],
  );

  const [panel] = waiting;
  // Tied to its panel, so that a late or repeated call cannot close the next one.
  const close = result =>
    setClosing(before =>
      before?.key >= panel.key ? before : { key: panel.key, result },
    );
  const finish = () => {
    panel.resolve(closing.result);
    setWaiting(panels => panels.slice(1));
  };

  return (
    <OpenContext value={open}>
      <ShowingContext value={Boolean(panel)}>{children}</ShowingContext>
      <Frame
        panel={panel}
        visible={Boolean(panel) && closing?.key !== panel.key}
        close={close}
        onHidden={finish}
      />
    </OpenContext>
  );
}

function Frame({ panel, visible, close, onHidden }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const paddingBottom = useKeyboardOpen() || panel?.dialog ? 0 : insets.bottom;
  const dismiss = () => close(undefined);
  return (
    <Modal
      isVisible={visible}
      onModalHide={onHidden}
      onBackdropPress={panel?.holdsText ? () => {} : dismiss}
      onBackButtonPress={dismiss}
      animationIn="fadeInUp"
      animationOut="fadeOutDown"
      animationInTiming={120}
      animationOutTiming={100}
      backdropTransitionInTiming={120}
      backdropTransitionOutTiming={100}
      backdropOpacity={0.4}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.place,
          { paddingTop: insets.top + 16 },
          panel?.dialog && styles.middle,
        ]}
      >
        <View
          style={[
            styles.panel,
            { paddingBottom },
            panel?.dialog && styles.dialog,
            !visible && styles.leaving,
          ]}
        >
          {panel && <Fragment key={panel.key}>{panel.render(close)}</Fragment>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  place: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  middle: { justifyContent: 'center', paddingHorizontal: 16 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  dialog: {
    borderRadius: 10,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
  // A second tap on a panel that is closing must not save twice.
  leaving: { pointerEvents: 'none' },
});
