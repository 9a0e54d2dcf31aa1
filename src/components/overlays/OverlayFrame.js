import { useEffect, useRef, useState } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  TouchableWithoutFeedback,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/index.js';
import { KeysOutsideFields } from '../scanning/keyStream.js';
import { Toasts } from '../feedback/toasts.js';
import { useKeyboardOpen, useKeyboardSpace } from '../page/keyboard.js';

const LONGEST_DISMISSAL_MS = 1000;
/** With less than this above a panel, a toast would hide its title. */
const ROOM_FOR_TOAST = 48;

/**
 * The modal's props that call `onGone`. iOS is still dismissing its view controller at
 * `onModalHide`, and a sheet presented then never appears.
 */
function useGone(onGone) {
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);
  if (Platform.OS !== 'ios') {
    return { onModalHide: onGone };
  }
  return {
    // If iOS never answers, the panels that are waiting must still get their turn.
    onModalHide() {
      timer.current = setTimeout(onGone, LONGEST_DISMISSAL_MS);
    },
    onDismiss() {
      clearTimeout(timer.current);
      onGone();
    },
  };
}

/** Android gives an `autoFocus` field no keyboard, as its window cannot take the focus yet. */
function useAutoFocusKeyboard() {
  const behind = useRef(null);
  if (Platform.OS !== 'android') {
    return {};
  }
  return {
    onModalWillShow() {
      behind.current = TextInput.State.currentlyFocusedInput();
    },
    onModalShow() {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && input !== behind.current) {
        input.blur();
        input.focus();
      }
    },
  };
}

// The library's own backdrop is a nameless button, and the first thing that screen readers find.
function Backdrop({ onPress }) {
  return (
    <>
      <KeysOutsideFields inModal />
      <TouchableWithoutFeedback
        accessible={false}
        importantForAccessibility="no"
        onPress={onPress}
      >
        <View style={styles.backdrop} />
      </TouchableWithoutFeedback>
    </>
  );
}

/** The native modal around a sheet or a `dialog`. `onGone` runs once it has left the screen. */
export default function OverlayFrame({
  visible,
  dialog,
  onTapOutside,
  onCancel,
  onGone,
  children,
}) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const paddingBottom = useKeyboardOpen() || dialog ? 0 : insets.bottom;
  const keyboardSpace = useKeyboardSpace();
  const [isTall, setTall] = useState(false);
  return (
    <Modal
      isVisible={visible}
      {...useGone(onGone)}
      {...useAutoFocusKeyboard()}
      customBackdrop={<Backdrop onPress={onTapOutside} />}
      onBackButtonPress={onCancel}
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
      <View
        style={[
          styles.place,
          { paddingTop: insets.top + 16, paddingBottom: keyboardSpace },
          dialog && styles.middle,
        ]}
      >
        <View
          onAccessibilityEscape={onCancel}
          onLayout={({ nativeEvent: { layout } }) =>
            setTall(layout.y < insets.top + ROOM_FOR_TOAST)
          }
          style={[
            styles.panel,
            { paddingBottom },
            dialog && styles.dialog,
            !visible && styles.leaving,
          ]}
        >
          {children}
        </View>
      </View>
      {visible && <Toasts overSheet belowTitle={isTall} />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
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
