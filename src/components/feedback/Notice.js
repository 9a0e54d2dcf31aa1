import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import TextButton from '../controls/TextButton.js';

/** A flag, with the answers that it takes as `actions`: the props of text buttons. */
export default function Notice({ icon: Icon, text, actions = [] }) {
  return (
    <View style={[layout.row, styles.notice]}>
      <View style={[layout.row, styles.message]}>
        <Icon size={16} color={colors.warning} style={styles.icon} />
        <AppText kind="note" tone="warning" style={layout.fill}>
          {text}
        </AppText>
      </View>
      <View style={[layout.row, styles.actions]}>
        {actions.map(action => (
          <TextButton key={action.title} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexWrap: 'wrap',
    borderRadius: 8,
    paddingLeft: 10,
    backgroundColor: colors.warningTint,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    gap: 6,
    paddingVertical: 8,
    paddingRight: 6,
  },
  icon: { flexShrink: 0 },
  actions: { flexWrap: 'wrap', marginLeft: 'auto', maxWidth: '100%' },
});
