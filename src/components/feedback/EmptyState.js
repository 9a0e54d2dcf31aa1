import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../theme/index.js';
import AppText from '../display/AppText.js';

/** Says why there is nothing to show, with what to do next as its children. */
export default function EmptyState({ icon: Icon, title, text, children }) {
  return (
    <View style={styles.empty}>
      {Icon && (
        <View style={styles.badge}>
          <Icon size={32} color={colors.navy} />
        </View>
      )}
      <AppText kind="title" style={layout.centredText}>
        {title}
      </AppText>
      {Boolean(text) && (
        <AppText tone="muted" style={layout.centredText}>
          {text}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { padding: 24, gap: 10 },
  badge: {
    alignSelf: 'center',
    padding: 18,
    borderRadius: 34,
    backgroundColor: colors.tint,
  },
});
