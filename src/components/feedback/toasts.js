import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { errorText } from '../../i18n/index.js';
import { GUTTER } from '../../theme/index.js';
import FeedbackCard from './FeedbackCard.js';
import { useKeyboardOpen, useKeyboardSpace } from '../page/keyboard.js';

const ABOVE_FOOTER = 84;
const SHEET_TITLE = 60;
let latest = { card: null, until: 0 };

const config = {
  card: ({ isVisible, props }) =>
    isVisible ? <FeedbackCard {...props} /> : null,
};

function showLatest() {
  const visibilityTime = latest.until - Date.now();
  if (visibilityTime > 0) {
    const { atTop, ...props } = latest.card;
    const place = atTop && { position: 'top' };
    Toast.show({ type: 'card', props, visibilityTime, ...place });
  } else {
    Toast.hide();
  }
}

/**
 * A modal covers the app's toasts, so a sheet has its own. Mount one at a time: the library sends a
 * toast to whichever was drawn last.
 */
export function Toasts({ overSheet, belowTitle }) {
  const { top, bottom } = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const floor = useKeyboardSpace() + (useKeyboardOpen() ? 0 : bottom);
  // A toast moves with them, so that one is not lost as a sheet opens or closes.
  useEffect(showLatest, []);
  return (
    <View
      style={[
        styles.area,
        { top: top + (belowTitle ? SHEET_TITLE : 0), bottom: floor },
      ]}
    >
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

/** Takes the props of a FeedbackCard, and `atTop` for a screen whose foot must stay in view. */
export function showToast(card) {
  const lingers = card.onUndo || card.tone === 'danger';
  latest = { card, until: Date.now() + (lingers ? 6000 : 2500) };
  showLatest();
}

export function hideToast() {
  latest = { card: null, until: 0 };
  Toast.hide();
}

export const showFailure = error =>
  showToast({ title: errorText(error), tone: 'danger' });

/** Undo takes back the newest change, so a toast that offers it must go when there is a newer one. */
export function withdrawUndo() {
  if (latest.card?.onUndo) {
    hideToast();
  }
}

/** For a new count of `title`: an earlier "Not counted" would now get it counted twice. */
export function withdrawOutdated(title) {
  if (latest.card?.onUndo || latest.card?.title === title) {
    hideToast();
  }
}

const styles = StyleSheet.create({
  area: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
