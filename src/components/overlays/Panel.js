import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { colors, layout, TARGET } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import DoubleTapShield from '../controls/DoubleTapShield.js';
import IconButton from '../controls/IconButton.js';
import { XIcon } from '../display/icons.js';
import ScrollBody from '../page/ScrollBody.js';
import { useTightSpace } from '../page/keyboard.js';

/**
 * The inside of a sheet or dialog: a tinted title band over content that scrolls. `action` is the
 * props of an icon button for the band's left end.
 */
export default function Panel({
  title,
  action,
  onClose,
  scrolls = true,
  dense,
  children,
}) {
  const tight = useTightSpace();
  return (
    <>
      <View style={[layout.row, styles.band]}>
        <View style={styles.action}>
          {action && <IconButton {...action} />}
        </View>
        <AppText
          kind="title"
          role="heading"
          inBar
          numberOfLines={tight ? 2 : 5}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          icon={XIcon}
          label={t('common.close')}
          onPress={() => onClose()}
        />
      </View>
      {scrolls ? (
        <ScrollBody contentStyle={dense ? styles.dense : styles.body}>
          {children}
        </ScrollBody>
      ) : (
        children
      )}
      <DoubleTapShield />
    </>
  );
}

const styles = StyleSheet.create({
  band: { padding: 4, backgroundColor: colors.band },
  title: { flex: 1, minWidth: 0, textAlign: 'center' },
  action: { width: TARGET },
  body: { padding: 16 },
  dense: { paddingTop: 8, gap: 8 },
});
