import Fact from '../../components/display/Fact.js';
import { t } from '../../i18n/index.js';
import { useAccount, usePendingChanges } from '../../store/account/account.js';
import { formatDateTime, formatNumber } from '../../utils/format.js';

export default function SyncFacts() {
  const { lastSyncedAt } = useAccount();
  return (
    <>
      <Fact
        label={t('account.lastSynced')}
        value={lastSyncedAt ? formatDateTime(lastSyncedAt) : t('account.never')}
      />
      <Fact
        label={t('account.pending')}
        value={formatNumber(usePendingChanges())}
      />
    </>
  );
}
