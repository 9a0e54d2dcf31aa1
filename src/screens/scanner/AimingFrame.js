import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import { t } from '../../i18n/index.js';
import { AIM } from '../../rules/scanning/cameraGate.js';
import { colors } from '../../theme/index.js';

const percent = fraction => `${fraction * 100}%`;

/** Draws the area in which the scan gate takes codes. */
export default function AimingFrame({ running }) {
  return (
    <View style={styles.layer}>
      <View style={styles.frame} />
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
  },
  frame: {
    position: 'absolute',
    left: percent(AIM.x),
    top: percent(AIM.y),
    width: percent(AIM.width),
    height: percent(AIM.height),
    borderWidth: 3,
    borderRadius: 10,
    borderColor: colors.onDark,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  caption: {
    position: 'absolute',
    top: percent(AIM.y + AIM.height),
    alignSelf: 'center',
    marginTop: 10,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: colors.night,
  },
});
