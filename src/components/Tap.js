import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../theme/index.js';

// In a browser a clicked button takes the focus, and a barcode scanner's Enter would press it again.
const keepFocus = event => event.preventDefault();

/** Anything that can be tapped: thumb-sized, named, and visibly pressed. */
export default function Tap({ label, role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onMouseDown={keepFocus}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
