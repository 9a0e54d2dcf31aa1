import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../../components/feedback/EmptyState.js';
import { CheckIcon } from '../../components/display/icons.js';
import LogEntry from '../../components/lists/LogEntry.js';
import PagedList from '../../components/lists/PagedList.js';
import { errorText, t } from '../../i18n/index.js';
import { moneyFieldsOf } from '../../rules/guestRecords.js';
import { RECORD_KINDS } from '../../rules/records/kinds.js';
import { useSyncLog } from '../../store/account/account.js';
import { GUTTER } from '../../theme/index.js';
import { formatAmount, formatQuantity } from '../../utils/format.js';
import Page from '../common/Page.js';

const describeCount = quantity =>
  quantity === null ? t('syncLog.removal') : formatQuantity(quantity);

const MONEY_FIELDS = RECORD_KINDS.flatMap(moneyFieldsOf);

/** A price has its currency's code, since several currencies share a sign. */
const describeLost = ({ lost = {}, money }) =>
  Object.entries(lost).map(([field, value]) =>
    t([`notMerged.${field}`, 'notMerged.other'], {
      value: MONEY_FIELDS.includes(field)
        ? `${money.currencyCode} ${formatAmount(value, money)}`
        : value,
    }),
  );

function renderEntry({ item: entry }) {
  const {
    kind,
    at,
    itemName,
    inventoryName,
    lostQuantity,
    keptQuantity,
    reason,
  } = entry;
  const summary = t(`syncLog.${kind}`, {
    context: reason?.code,
    lost: describeCount(lostQuantity),
    kept: describeCount(keptQuantity),
    reason: reason && errorText(reason),
  });
  const text = [summary, ...describeLost(reason ?? {})].join('\n');
  const title =
    [itemName, inventoryName].filter(Boolean).join(' · ') || t('tabs.settings');
  return <LogEntry title={title} text={text} at={at} />;
}

export default function SyncLogScreen() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page title={t('syncLog.title')}>
      <PagedList
        list={useSyncLog()}
        renderRow={renderEntry}
        bottomSpace={bottom + GUTTER}
        empty={
          <EmptyState
            icon={CheckIcon}
            title={t('syncLog.emptyTitle')}
            text={t('syncLog.emptyText')}
          />
        }
      />
    </Page>
  );
}
