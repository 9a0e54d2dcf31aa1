import { StyleSheet } from 'react-native';
import { colors, GUTTER, layout } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import { ChevronRightIcon } from '../display/icons.js';
import Tap from './Tap.js';

export default function MenuRow({ icon: Icon, title, tone, onPress }) {
  return (
    <Tap onPress={onPress} style={[layout.row, styles.row]}>
      {Icon && <Icon size={20} color={colors[tone ?? 'navy']} />}
      <AppText tone={tone} style={layout.fill}>
        {title}
      </AppText>
      <ChevronRightIcon size={18} color={colors.muted} />
    </Tap>
  );
}

const styles = StyleSheet.create({ row: { gap: GUTTER } });
