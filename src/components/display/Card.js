import { StyleSheet, View } from 'react-native';
import { surfaces } from '../../theme/index.js';
import AppText from './AppText.js';

export default function Card({ title, children }) {
  return (
    <View style={styles.card}>
      {Boolean(title) && (
        <AppText kind="title" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ card: { ...surfaces.recordCard, gap: 10 } });
