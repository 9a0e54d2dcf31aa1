import { StyleSheet } from 'react-native';
import { colors } from '../../theme/index.js';
import Tap from './Tap.js';

export default function IconButton({
  icon: Icon,
  tone = 'navy',
  size = 22,
  style,
  ...props
}) {
  return (
    <Tap
      style={[styles.button, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon size={size} color={colors[tone]} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  disabled: { opacity: 0.4 },
});
