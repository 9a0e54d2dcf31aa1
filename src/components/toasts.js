import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { errorText } from '../i18n/index.js';
import FeedbackCard from './FeedbackCard.js';

const ABOVE_FOOTER = 84;
let offersUndo = false;

const config = {
  card: ({ isVisible, props }) =>
    isVisible ? <FeedbackCard {...props} /> : null,
};

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + ABOVE_FOOTER}
      swipeable={false}
    />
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
