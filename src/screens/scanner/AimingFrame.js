import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import { t } from '../../i18n/index.js';
import { AIM } from '../../rules/camera/aiming.js';
import { colors } from '../../theme/index.js';

const percent = fraction => `${fraction * 100}%`;

/** Draws the area in which the scan gate takes codes. */
export default function AimingFrame({ running }) {
  return (
    <View style={styles.layer}>
      <View style={styles.frame}>
        <View style={styles.line} />
      </View>
      <AppText tone="onDark" inBar style={styles.caption}>
        {t(running ? 'scanner.aim' : 'scanner.starting')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: {
    justifyContent: 'center',
    width: percent(AIM.width),
    height: percent(AIM.height),
    borderWidth: 3,
    borderRadius: 10,
    borderColor: colors.onDark,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  line: { height: 2, marginHorizontal: 10, backgroundColor: colors.success },
  caption: {
    position: 'absolute',
    top: percent((1 + AIM.height) / 2),
    alignSelf: 'center',
    marginTop: 10,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: colors.night,
  },
});
