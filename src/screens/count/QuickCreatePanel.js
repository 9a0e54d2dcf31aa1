import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Pill from '../../components/controls/Pill.js';
import PillRow from '../../components/controls/PillRow.js';
import Tap from '../../components/controls/Tap.js';
import TextButton from '../../components/controls/TextButton.js';
import AppText from '../../components/display/AppText.js';
import { LinkIcon, TriangleAlertIcon } from '../../components/display/icons.js';
import Message from '../../components/feedback/Message.js';
import Notice from '../../components/feedback/Notice.js';
import Field, { VERBATIM } from '../../components/forms/Field.js';
import { enterMovesOn } from '../../components/forms/FormField.js';
import { priceHint } from '../../components/forms/PriceField.js';
import Panel from '../../components/overlays/Panel.js';
import { errorText, t } from '../../i18n/index.js';
import { ONE } from '../../rules/quantity.js';
import { amountOf, attempt } from '../../rules/scanning/entries.js';
import { useMoney } from '../../store/app/workspace.js';
import { colors, layout, surfaces } from '../../theme/index.js';
import { formatQuantity, numberMarks } from '../../utils/format.js';
import LinkItemPanel from './LinkItemPanel.js';

function Offer({ offer: { item, reason }, onPress }) {
  return (
    <Tap onPress={onPress} style={[layout.row, styles.offer]}>
      <View style={layout.fill}>
        <AppText kind="strong" numberOfLines={2}>
          {item.name}
        </AppText>
        <AppText kind="caption">{t(`link.because.${reason}`)}</AppText>
      </View>
      <LinkIcon size={18} color={colors.navy} />
      <AppText kind="strong" tone="navy">
        {t('quickCreate.link')}
      </AppText>
    </Tap>
  );
}

function DraftFields({ question: { draft, error, scan }, answer }) {
  const money = useMoney();
  const name = useRef(null);
  const price = useRef(null);
  const field = key => ({
    value: draft[key],
    onChangeText: text => answer('edit', { field: key, text }),
    onSubmitEditing: () => answer('key', { key: 'Enter' }),
    error: error?.field === key && errorText(error),
  });
  return (
    <>
      {scan && (
        <Field
          label={t('item.barcode')}
          takesScan
          {...VERBATIM}
          {...field('barcode')}
          {...enterMovesOn(() => name.current.focus())}
        />
      )}
      <Field
        ref={name}
        label={t('item.name')}
        {...field('name')}
        {...enterMovesOn(() => price.current.focus())}
      />
      <View style={styles.pair}>
        <View style={layout.fill}>
          <Field
            ref={price}
            label={t('item.price')}
            inputMode="decimal"
            hint={priceHint(draft.price, money)}
            {...field('price')}
          />
        </View>
        <View style={layout.fill}>
          <Field
            label={t('quickCreate.howMany')}
            inputMode="decimal"
            placeholder="1"
            {...field('quantity')}
          />
        </View>
      </View>
    </>
  );
}

/** Draws a 'create' question: for an unknown code, or for a name that a search did not find. */
export default function QuickCreatePanel({ question, answer }) {
  const { draft, scan, offers, error, isLinking } = question;
  if (isLinking) {
    return (
      <LinkItemPanel
        code={draft.barcode}
        onChoose={item => answer('link', { item })}
        onBack={() => answer('showLinking', { isLinking: false })}
      />
    );
  }

  const { value: amount = ONE } = attempt(() =>
    amountOf({ ...scan, typed: draft.quantity }, numberMarks()),
  );
  const hasCode = draft.barcode.trim() !== '';
  const whenTaken = [
    { title: t('quickCreate.countOwner'), onPress: () => answer('countOwner') },
    {
      title: t('item.saveAnyway'),
      onPress: () => answer('create', { sharesBarcode: true }),
    },
  ];

  return (
    <Panel
      dense
      title={t(scan ? 'scanner.unknownTitle' : 'item.newTitle')}
      onClose={() => answer('cancel')}
    >
      {draft.barcode === scan?.code &&
        offers.map(offer => (
          <Offer
            key={offer.item.id}
            offer={offer}
            onPress={() => answer('takeOffer', { offer })}
          />
        ))}
      <DraftFields question={question} answer={answer} />
      {error?.code === 'barcodeTaken' ? (
        <Notice
          icon={TriangleAlertIcon}
          text={errorText(error)}
          actions={whenTaken}
        />
      ) : (
        <Message text={error && !error.field && errorText(error)} />
      )}
      <PillRow>
        {hasCode && (
          <Pill
            look="outlined"
            title={t('quickCreate.nameLater')}
            onPress={() => answer('nameLater')}
          />
        )}
        <Pill
          title={t('quickCreate.save', { quantity: formatQuantity(amount) })}
          onPress={() => answer('create')}
          style={styles.wider}
        />
      </PillRow>
      {hasCode && (
        <View>
          <TextButton
            icon={LinkIcon}
            title={t('link.title')}
            onPress={() => answer('showLinking', { isLinking: true })}
          />
          <TextButton
            title={t('quickCreate.stopAsking')}
            onPress={() => answer('nameLater', { stopAsking: true })}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  offer: {
    ...surfaces.lineCard,
    backgroundColor: colors.tint,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  pair: { flexDirection: 'row', gap: 8 },
  wider: { flexGrow: 1.4 },
});
