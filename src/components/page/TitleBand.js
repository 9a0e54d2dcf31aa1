import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { colors, layout } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import IconButton from '../controls/IconButton.js';
import { ArrowLeftIcon } from '../display/icons.js';

/** The header's second band. `actions` are the props of its icon buttons. */
export default function TitleBand({
  title,
  onBack,
  actions = [],
  tone = 'slate',
}) {
  return (
    <View style={[layout.row, styles.band, { backgroundColor: colors[tone] }]}>
      {onBack && (
        <IconButton
          icon={ArrowLeftIcon}
          tone="onDark"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <AppText
        kind="title"
        tone="onDark"
        role="heading"
        inBar
        numberOfLines={1}
        style={[styles.title, !onBack && styles.first]}
      >
        {title}
      </AppText>
      {actions.map((action, place) => (
        <IconButton key={place} tone="onDark" {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { minHeight: 52, paddingHorizontal: 4 },
  title: { flex: 1, fontSize: 16, marginLeft: 4, marginRight: 8 },
  first: { marginLeft: 12 },
});
