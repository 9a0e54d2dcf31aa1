import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Pills side by side, sharing the width. */
export default function PillRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(pill =>
        cloneElement(pill, { style: [styles.pill, pill.props.style] }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  pill: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
});
