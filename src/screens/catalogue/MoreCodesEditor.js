import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/controls/IconButton.js';
import TextButton from '../../components/controls/TextButton.js';
import { PlusIcon, TrashIcon } from '../../components/display/icons.js';
import FormField from '../../components/forms/FormField.js';
import { t } from '../../i18n/index.js';
import { isCaseCode } from '../../rules/codes.js';
import { GUTTER, layout, surfaces } from '../../theme/index.js';
import CodeField from './CodeField.js';

function CodeRow({ form, place, onRemove }) {
  const name = `codes.${place}.code`;
  const sizeName = `codes.${place}.packSize`;
  const code = useWatch({ control: form.control, name });
  // The barcode is the item's first code.
  const number = place + 2;
  return (
    <View role="group" style={styles.card}>
      <CodeField
        form={form}
        kind="barcode"
        name={name}
        label={t('item.code', { number })}
        scanLabel={t('item.scan.code', { number })}
        next={sizeName}
      />
      <View style={styles.size}>
        <View style={layout.fill}>
          <FormField
            form={form}
            name={sizeName}
            label={t('pack.size')}
            placeholder={isCaseCode(code) ? t('pack.askedLater') : '1'}
            inputMode="numeric"
          />
        </View>
        <IconButton
          icon={TrashIcon}
          tone="danger"
          label={t('item.removeCode', { number })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

/** `codes` is a `useMoreCodes`. */
export default function MoreCodesEditor({ codes }) {
  return (
    <>
      {codes.rows.map((row, place) => (
        <CodeRow
          key={row.id}
          form={codes.form}
          place={place}
          onRemove={() => codes.remove(place)}
        />
      ))}
      <TextButton
        icon={PlusIcon}
        title={t('item.addCode')}
        onPress={() => codes.add()}
        style={styles.add}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.lineCard, padding: GUTTER, gap: 8 },
  size: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  add: { alignSelf: 'flex-start' },
});
