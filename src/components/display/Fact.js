import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';

/** A label with its bold value at the right. */
export default function Fact({ label, value, tone }) {
  return (
    <View accessible style={styles.fact}>
      <AppText kind="note" style={styles.label}>
        {label}
      </AppText>
      <AppText kind="strong" tone={tone} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  label: { flexShrink: 1 },
  value: { fontSize: 14, flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
