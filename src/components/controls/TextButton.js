import { StyleSheet } from 'react-native';
import { colors, layout } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import Tap from './Tap.js';

export default function TextButton({
  title,
  icon: Icon,
  tone = 'navy',
  inBar,
  style,
  ...props
}) {
  return (
    <Tap style={[layout.row, styles.button, style]} {...props}>
      {Icon && <Icon size={18} color={colors[tone]} />}
      <AppText kind="strong" tone={tone} inBar={inBar} style={styles.title}>
        {title}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { gap: 6, paddingHorizontal: 8, maxWidth: '100%' },
  title: { fontSize: 14, flexShrink: 1, textAlign: 'center' },
});
