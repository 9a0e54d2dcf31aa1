import { StyleSheet, TextInput, View } from 'react-native';
import { colors, GUTTER, layout, surfaces, type } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import Message from '../feedback/Message.js';
import { useKeyStream } from '../scanning/keyStream.js';
import StrayKeys from '../scanning/StrayKeys.js';

/** Turns off the keyboard's corrections, for codes and addresses. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

/**
 * A text field with its label above, and its error or hint below. On a screen that listens for
 * scans, a scanner's code leaves no text in it, or with `takesScan` becomes its whole value.
 */
export default function Field({
  label,
  hideLabel,
  icon: Icon,
  trailing,
  error,
  hint,
  boxStyle,
  takesScan,
  ...input
}) {
  const reportingKeys = useKeyStream({ ...input, takesScan });
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText kind="note" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[layout.row, styles.box, boxStyle, error && styles.invalid]}>
        {Icon && <Icon size={18} color={colors.muted} style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
          {...reportingKeys}
        />
        <StrayKeys inRow />
        {trailing}
      </View>
      <Message text={error} />
      {!error && Boolean(hint) && <AppText kind="note">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: { ...surfaces.field, borderWidth: 1, borderColor: colors.field },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: GUTTER, marginRight: -4, flexShrink: 0 },
  input: {
    ...type.body,
    fontSize: 16,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
});
