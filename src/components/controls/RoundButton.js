import { StyleSheet } from 'react-native';
import { colors, surfaces } from '../../theme/index.js';
import IconButton from './IconButton.js';
import { PlusIcon } from '../display/icons.js';

/** What a list leaves below its last row, so the button never covers it. */
export const ROUND_BUTTON_SPACE = 88;

export default function RoundButton(props) {
  return (
    <IconButton
      icon={PlusIcon}
      tone="onDark"
      size={28}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    ...surfaces.raised,
    position: 'absolute',
    right: 16,
    bottom: 16,
    width: 56,
    height: 56,
    borderRadius: 28,
    backgroundColor: colors.navy,
  },
});
