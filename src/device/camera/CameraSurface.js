import { StyleSheet, View } from 'react-native';

/** The dark area that the preview fills. */
export default function CameraSurface({ style, ...props }) {
  return <View {...props} style={[styles.surface, style]} />;
}

const styles = StyleSheet.create({
  surface: { backgroundColor: 'black', overflow: 'hidden' },
});
