import { StyleSheet, View } from 'react-native';
import Pill from '../../components/controls/Pill.js';
import PillRow from '../../components/controls/PillRow.js';
import RadioRow from '../../components/controls/RadioRow.js';
import AppText from '../../components/display/AppText.js';
import CodeText from '../../components/display/CodeText.js';
import { TrashIcon } from '../../components/display/icons.js';
import Notice from '../../components/feedback/Notice.js';
import useAnnouncement from '../../components/feedback/useAnnouncement.js';
import Panel from '../../components/overlays/Panel.js';
import { t } from '../../i18n/index.js';
import { ONE } from '../../rules/quantity.js';
import { unitOf } from '../../rules/scanning/entries.js';
import { useCountRow } from '../../store/count/countLists.js';
import { useMoney } from '../../store/app/workspace.js';
import { layout } from '../../theme/index.js';
import {
  describePrice,
  describeQuantity,
  nameOf,
} from '../../utils/describe.js';
import {
  formatDifference,
  formatNumber,
  formatQuantity,
} from '../../utils/format.js';
import { hasNewPrice, unitPriceOf } from '../../rules/linePrice.js';
import useAttempt from '../common/useAttempt.js';
import ConflictNotice from '../conflicts/ConflictNotice.js';
import { describeLineTotal, priceNotice } from './lineFacts.js';
import QuantityEntry from './QuantityEntry.js';

const STEPS = [-1, 1, 10];

function LineSummary({ row, money }) {
  const counted = row.quantity !== null;
  const code = row.sku ?? row.barcode;
  const facts = [
    describePrice(unitPriceOf(row), money),
    counted ? describeLineTotal(row, money) : t('count.notCountedShort'),
  ];
  return (
    <View style={[layout.row, styles.summary]}>
      <View style={styles.facts}>
        {code !== null && <CodeText code={code} kind="note" />}
        <AppText kind="note">{facts.filter(Boolean).join(' · ')}</AppText>
      </View>
      <AppText
        kind="display"
        tone={!counted && 'muted'}
        inBar
        role="status"
        aria-live="polite"
        testID="sheet-quantity"
      >
        {formatQuantity(row.quantity ?? 0)}
      </AppText>
    </View>
  );
}

/** Draws a 'quantity' question. Its taps name no sheet: after a scan they are meant for the next. */
export default function QuantitySheet({ inventoryId, question: sheet, send }) {
  const { data: latest } = useCountRow(inventoryId, sheet.row.id);
  const row = latest?.id === sheet.row.id ? latest : sheet.row;
  const money = useMoney();
  const attempt = useAttempt();
  useAnnouncement(describeQuantity(nameOf(row), row.quantity));

  const counted = row.quantity !== null;
  const remove = {
    icon: TrashIcon,
    tone: 'danger',
    label: t('count.removeLine'),
    onPress: () => send({ type: 'remove', to: sheet.id }),
  };
  const size = formatNumber(sheet.packSize);

  return (
    <Panel
      dense
      title={nameOf(row)}
      action={counted && remove}
      onClose={() => send({ type: 'cancel' })}
    >
      <ConflictNotice inventoryId={inventoryId} row={row} perform={attempt} />
      {hasNewPrice(row) && (
        <Notice {...priceNotice(inventoryId, row, money, attempt)} />
      )}
      <LineSummary row={row} money={money} />
      {sheet.packSize > 1 && (
        <RadioRow
          label={t('sheet.countIn')}
          options={[
            { value: true, title: t('sheet.inPacks', { size }) },
            { value: false, title: t('totals.unitsLabel') },
          ]}
          value={sheet.inPacks}
          onChange={inPacks => send({ type: 'countIn', inPacks })}
        />
      )}
      <PillRow>
        {STEPS.map(by => (
          <Pill
            key={by}
            look={by === 1 ? 'filled' : 'outlined'}
            title={formatDifference(by * unitOf(sheet) * ONE)}
            detail={sheet.inPacks && by === 1 && t('sheet.onePack')}
            style={by === 1 && styles.wide}
            onPress={() => send({ type: 'step', by })}
          />
        ))}
      </PillRow>
      <QuantityEntry sheet={sheet} current={row.quantity} send={send} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, paddingHorizontal: 4 },
  facts: { flex: 1, minWidth: 0 },
  wide: { flexGrow: 2 },
});
