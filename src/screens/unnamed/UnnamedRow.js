import { StyleSheet, View } from 'react-native';
import TextButton from '../../components/controls/TextButton.js';
import AppText from '../../components/display/AppText.js';
import CodeText from '../../components/display/CodeText.js';
import {
  FlagIcon,
  LinkIcon,
  PencilIcon,
} from '../../components/display/icons.js';
import Notice from '../../components/feedback/Notice.js';
import { t } from '../../i18n/index.js';
import { GUTTER, layout, surfaces } from '../../theme/index.js';
import { formatQuantity, shorten } from '../../utils/format.js';

export default function UnnamedRow({ row, onName, onLink }) {
  const code = shorten(row.barcode);
  return (
    <View style={styles.card}>
      <View style={[layout.row, styles.line]}>
        <View style={styles.facts}>
          <CodeText code={row.barcode} kind="strong" selectable />
          <AppText kind="note">
            {t('unnamed.counted', { quantity: formatQuantity(row.quantity) })}
          </AppText>
        </View>
        <View style={[layout.row, styles.actions]}>
          <TextButton
            icon={PencilIcon}
            title={t('unnamed.name')}
            label={t('unnamed.nameOne', { code })}
            onPress={onName}
          />
          <TextButton
            icon={LinkIcon}
            title={t('unnamed.link')}
            label={t('unnamed.linkOne', { code })}
            onPress={onLink}
          />
        </View>
      </View>
      {row.linkedQuantity > 0 && (
        <Notice
          icon={FlagIcon}
          text={t('unnamed.linkedBefore', {
            linked: formatQuantity(row.linkedQuantity),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.lineCard,
    paddingVertical: 8,
    paddingLeft: GUTTER,
    paddingRight: 6,
    gap: 4,
  },
  line: { flexWrap: 'wrap' },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: 140, minWidth: 0 },
  actions: { flexWrap: 'wrap', marginLeft: 'auto', maxWidth: '100%' },
});
