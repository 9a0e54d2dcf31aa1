import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, GUTTER } from '../../theme/index.js';
import Message from '../feedback/Message.js';
import PillRow from '../controls/PillRow.js';
import { useKeyboardOpen } from './keyboard.js';

/** A screen's main pills, with the reason above them when their action failed. */
export default function Footer({ error, children }) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = GUTTER + (useKeyboardOpen() ? 0 : bottom);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <Message text={error} />
      <PillRow>{children}</PillRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: 8,
    padding: GUTTER,
    backgroundColor: colors.page,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.1)',
  },
});
