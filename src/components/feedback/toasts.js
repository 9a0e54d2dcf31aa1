import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { errorText } from '../../i18n/index.js';
import { GUTTER } from '../../theme/index.js';
import FeedbackCard from './FeedbackCard.js';
import useKeyboardOpen, { useKeyboardSpace } from '../page/useKeyboardOpen.js';

const ABOVE_FOOTER = 84;
let offersUndo = false;

const config = {
  card: ({ isVisible, props }) =>
    isVisible ? <FeedbackCard {...props} /> : null,
};

/** A modal covers the app's toasts, so a sheet has its own. The last one mounted shows them. */
export function Toasts({ overSheet }) {
  const { top, bottom } = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const floor = useKeyboardSpace() + (useKeyboardOpen() ? 0 : bottom);
  return (
    <View style={[styles.area, { top, bottom: floor }]}>
      <Toast
        config={config}
        position={overSheet ? 'top' : 'bottom'}
        topOffset={GUTTER}
        bottomOffset={ABOVE_FOOTER}
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  );
}

/** Takes the props of a FeedbackCard. */
export function showToast(card) {
  offersUndo = Boolean(card.onUndo);
  const lingers = offersUndo || card.tone === 'danger';
  Toast.show({
    type: 'card',
    props: card,
    visibilityTime: lingers ? 6000 : 2500,
  });
}

export const showFailure = error =>
  showToast({ title: errorText(error), tone: 'danger' });

/** Undo takes back the newest change, so a toast that offers it must go when there is a newer one. */
export function withdrawUndo() {
  if (offersUndo) {
    offersUndo = false;
    Toast.hide();
  }
}

const styles = StyleSheet.create({
  area: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
