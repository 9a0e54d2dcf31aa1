import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../theme/index.js';
import { noteTap } from './DoubleTapShield.js';

const DRAG_DISTANCE = 16;

/** Anything that can be tapped: thumb-sized, named, and visibly pressed. */
export default function Tap({
  label,
  role = 'button',
  style,
  onPress,
  ...props
}) {
  const mouseDown = useRef({ x: 0, y: 0 });

  function onMouseDown(event) {
    // A clicked button would take the focus, and a barcode scanner's Enter would press it again.
    event.preventDefault();
    mouseDown.current = { x: event.clientX, y: event.clientY };
  }

  // Gestures capture the mouse, so the browser ends a swipe with a click on the button where it began.
  const endsDrag = event =>
    event?.detail > 0 &&
    Math.hypot(
      event.clientX - mouseDown.current.x,
      event.clientY - mouseDown.current.y,
    ) > DRAG_DISTANCE;

  function press(event) {
    if (!endsDrag(event)) {
      noteTap();
      return onPress?.(event);
    }
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onMouseDown={onMouseDown}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
