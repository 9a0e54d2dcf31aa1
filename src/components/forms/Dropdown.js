import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { colors, surfaces, TARGET, type } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import { CheckIcon, ChevronDownIcon, ChevronUpIcon } from '../display/icons.js';

const icon = Icon => () => <Icon size={18} color={colors.navy} />;
const ICONS = {
  ArrowDownIconComponent: icon(ChevronDownIcon),
  ArrowUpIconComponent: icon(ChevronUpIcon),
  TickIconComponent: icon(CheckIcon),
};

/** `options` are `{ value, label }`. */
export default function Dropdown({ label, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <View style={styles.field}>
      <AppText kind="note" aria-hidden>
        {label}
      </AppText>
      <DropDownPicker
        items={options}
        value={value}
        setValue={next => onChange(next(value))}
        open={open}
        setOpen={setOpen}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        scrollViewProps={{ nestedScrollEnabled: true }}
        closeOnBackPressed
        // These reach a TouchableOpacity, which drops `role` on phones.
        props={{
          accessibilityRole: 'button',
          'aria-label': `${label}: ${chosen.label}`,
          'aria-expanded': open,
        }}
        itemProps={{ accessibilityRole: 'menuitem' }}
        labelProps={{ numberOfLines: 1 }}
        style={styles.box}
        textStyle={type.body}
        listItemContainerStyle={styles.option}
        dropDownContainerStyle={styles.options}
        {...ICONS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: { ...surfaces.field, borderColor: colors.field },
  option: { height: 'auto', minHeight: TARGET },
  // In the flow, not floating: Android ignores touches on what overflows its parent.
  options: {
    position: 'relative',
    top: 0,
    maxHeight: 240,
    borderColor: colors.border,
  },
});
