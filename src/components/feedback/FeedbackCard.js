import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { colors, GUTTER, layout, surfaces } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import { UndoIcon } from '../display/icons.js';
import Tap from '../controls/Tap.js';
import TextButton from '../controls/TextButton.js';
import useAnnouncement from './useAnnouncement.js';

/** The white card with a coloured strip: a toast, or the scanner's last count. */
export default function FeedbackCard({
  title,
  detail,
  tone = 'success',
  onPress,
  onUndo,
}) {
  useAnnouncement([title, detail].filter(Boolean).join('. '));
  const words = (
    <View accessible={!onPress} role="status" style={styles.words}>
      <AppText kind="strong" inBar numberOfLines={detail ? 1 : 5}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText kind="note" inBar>
          {detail}
        </AppText>
      )}
    </View>
  );
  return (
    <View
      style={[
        layout.row,
        styles.card,
        { borderLeftColor: colors[tone] },
        !onPress && !onUndo && styles.letsTapsThrough,
      ]}
    >
      <View style={layout.fill}>
        {onPress ? <Tap onPress={onPress}>{words}</Tap> : words}
      </View>
      {onUndo && (
        <TextButton
          icon={UndoIcon}
          title={t('count.undo')}
          inBar
          onPress={onUndo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.raised,
    alignSelf: 'stretch',
    minHeight: 56,
    marginHorizontal: GUTTER,
    paddingRight: 4,
    borderRadius: 6,
    borderLeftWidth: 5,
    backgroundColor: colors.card,
  },
  letsTapsThrough: { pointerEvents: 'none' },
  words: { paddingHorizontal: GUTTER, paddingVertical: 8, gap: 2 },
});
