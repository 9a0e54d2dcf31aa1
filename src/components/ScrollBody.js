import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../theme/index.js';

/** A screen's scrolling content. A tap on a button works while the keyboard is open. */
export default function ScrollBody({ children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: GUTTER, gap: GUTTER } });
