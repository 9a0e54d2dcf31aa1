import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../theme/index.js';

const DRAG_DISTANCE = 16;

/** Anything that can be tapped: thumb-sized, named, and visibly pressed. */
export default function Tap({
  label,
  role = 'button',
  style,
  onPress,
  ...props
}) {
  const mouseDownX = useRef(0);

  function onMouseDown(event) {
    // A clicked button would take the focus, and a barcode scanner's Enter would press it again.
    event.preventDefault();
    mouseDownX.current = event.clientX;
  }

  // A swiped row moves with the mouse, so the browser ends the swipe with a click on its button.
  const endsDrag = event =>
    event?.detail > 0 &&
    Math.abs(event.clientX - mouseDownX.current) > DRAG_DISTANCE;

  return (
    <Pressable
      role={role}
      aria-label={label}
      onMouseDown={onMouseDown}
      onPress={event => endsDrag(event) || onPress?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
