import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { colors, GUTTER, layout, surfaces } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import { UndoIcon } from '../display/icons.js';
import TextButton from '../controls/TextButton.js';
import useAnnouncement from './useAnnouncement.js';

/** The white card with a coloured strip: a toast, or the scanner's last count. */
export default function FeedbackCard({
  title,
  detail,
  tone = 'success',
  onUndo,
}) {
  useAnnouncement([title, detail].filter(Boolean).join('. '));
  return (
    <View style={[layout.row, styles.card, { borderLeftColor: colors[tone] }]}>
      <View accessible role="status" style={styles.words}>
        <AppText kind="strong" inBar numberOfLines={detail ? 1 : 5}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText kind="note" inBar>
            {detail}
          </AppText>
        )}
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
  words: { flex: 1, paddingHorizontal: GUTTER, paddingVertical: 8, gap: 2 },
});
