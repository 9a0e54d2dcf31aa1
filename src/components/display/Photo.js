import { Image, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/index.js';
import { ImageIcon } from './icons.js';

/** A square photo, or a placeholder when there is no `uri`. */
export default function Photo({ uri, size, label }) {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          aria-label={label}
          accessible={Boolean(label)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ImageIcon size={size * 0.42} color={colors.outline} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
