import { StyleSheet, View } from 'react-native';
import { RadioMark } from '../../components/controls/RadioRow.js';
import Tap from '../../components/controls/Tap.js';
import AppText from '../../components/display/AppText.js';
import Details from '../../components/display/Details.js';
import { CheckIcon } from '../../components/display/icons.js';
import { t } from '../../i18n/index.js';
import { colors, GUTTER, layout, surfaces } from '../../theme/index.js';
import { counting } from '../../utils/describe.js';
import { formatDateTime } from '../../utils/format.js';

function CheckMark({ chosen }) {
  return (
    <View style={[styles.box, chosen && styles.ticked]}>
      {chosen && <CheckIcon size={16} color={colors.onDark} strokeWidth={3} />}
    </View>
  );
}

const MARKS = { radio: RadioMark, checkbox: CheckMark };

/** An inventory as a 'radio' or a 'checkbox', with enough to tell it from another of its name. */
export default function InventoryChoice({ inventory, role, chosen, onPress }) {
  const { name, location, status, createdAt, lines } = inventory;
  const Mark = MARKS[role];
  return (
    <Tap
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      style={[layout.row, styles.card]}
    >
      <Mark chosen={chosen} />
      <View style={styles.words}>
        <AppText kind="strong">{name}</AppText>
        <Details
          parts={[
            location,
            t(`inventories.${status}`),
            counting('inventories.lines', lines),
          ]}
        />
        <AppText kind="caption">{formatDateTime(createdAt)}</AppText>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.lineCard, padding: 10, gap: GUTTER },
  words: { flex: 1, minWidth: 0, gap: 2 },
  box: {
    width: 20,
    height: 20,
    borderRadius: 4,
    borderWidth: 2,
    borderColor: colors.slate,
  },
  ticked: { backgroundColor: colors.navy, borderColor: colors.navy },
});
