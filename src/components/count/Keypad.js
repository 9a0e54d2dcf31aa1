import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { colors, surfaces } from '../../theme/index.js';
import { numberMarks } from '../../utils/format.js';
import Tap from '../controls/Tap.js';
import AppText from '../display/AppText.js';
import { BackspaceIcon } from '../display/icons.js';

const SIGN_NAMES = { Backspace: 'backspace', '×': 'times', '+': 'plus' };

/** The sheet's own keys, since phones hide their keyboard while a scanner is paired. */
function Keypad({ onKey }) {
  const { decimalMark } = numberMarks();
  const keys = [...'123', 'Backspace', ...'456×789+', decimalMark, '0'];
  return (
    <View style={styles.pad}>
      {keys.map(key => (
        <View key={key} style={[styles.place, key === '0' && styles.rest]}>
          <Tap
            label={SIGN_NAMES[key] && t(`keypad.${SIGN_NAMES[key]}`)}
            onPress={() => onKey(key)}
            style={[styles.key, SIGN_NAMES[key] && styles.sign]}
          >
            {key === 'Backspace' ? (
              <BackspaceIcon size={22} color={colors.navy} />
            ) : (
              <AppText kind="figure" tone="navy" inBar>
                {key}
              </AppText>
            )}
          </Tap>
        </View>
      ))}
    </View>
  );
}

export default memo(Keypad);

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  place: { width: '25%', padding: 2 },
  rest: { width: '75%' },
  key: { ...surfaces.lineCard, borderRadius: 8, alignItems: 'center' },
  sign: { backgroundColor: colors.band },
});
