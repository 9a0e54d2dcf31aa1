import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { ONE } from '../../rules/quantity.js';
import { colors, layout } from '../../theme/index.js';
import { describeQuantity } from '../../utils/describe.js';
import { formatQuantity } from '../../utils/format.js';
import AppText from '../display/AppText.js';
import IconButton from '../controls/IconButton.js';
import { MinusIcon, PlusIcon } from '../display/icons.js';
import Tap from '../controls/Tap.js';

/** Outlined at zero and filled above it. Null is not counted: a dash would pass for the minus. */
export default function Stepper({ name, quantity, onAdd, onEdit, locked }) {
  const filled = quantity > 0;
  const tone = filled ? 'onDark' : 'slate';
  const shown = quantity === null ? '?' : formatQuantity(quantity);
  return (
    <View style={[layout.row, styles.stepper, filled && styles.filled]}>
      {!locked && (
        <IconButton
          icon={MinusIcon}
          size={18}
          tone={tone}
          label={t('count.oneLess', { name })}
          disabled={!filled}
          onPress={() => onAdd(-ONE)}
        />
      )}
      <Tap
        label={describeQuantity(name, quantity)}
        onPress={onEdit}
        style={locked && styles.alone}
      >
        <AppText
          kind="title"
          tone={tone}
          aria-live="polite"
          style={layout.centredText}
        >
          {shown}
        </AppText>
      </Tap>
      {!locked && (
        <IconButton
          icon={PlusIcon}
          size={18}
          tone={tone}
          label={t('count.oneMore', { name })}
          onPress={() => onAdd(ONE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    marginLeft: 'auto',
  },
  filled: { backgroundColor: colors.slate, borderColor: colors.slate },
  alone: { paddingHorizontal: 14 },
});
