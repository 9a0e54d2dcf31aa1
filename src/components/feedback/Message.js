import AppText from '../display/AppText.js';
import useAnnouncement from './useAnnouncement.js';

/** An error in place. It draws nothing when there is none. */
export default function Message({ text }) {
  useAnnouncement(text);
  return text ? (
    <AppText
      kind="note"
      tone="danger"
      role="alert"
      aria-live="assertive"
      numberOfLines={6}
    >
      {text}
    </AppText>
  ) : null;
}
