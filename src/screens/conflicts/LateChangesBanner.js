import { TriangleAlertIcon } from '../../components/display/icons.js';
import Notice from '../../components/feedback/Notice.js';
import { t } from '../../i18n/index.js';
import { changesSinceClosing } from '../../rules/closedTotals.js';
import { useMoney } from '../../store/app/workspace.js';
import {
  markChangesSeen,
  useLateItems,
} from '../../store/conflicts/conflicts.js';
import {
  formatMoney,
  formatNumber,
  formatQuantity,
  shorten,
} from '../../utils/format.js';
import useAttempt from '../common/useAttempt.js';

const NAMES_SHOWN = 3;
const FORMAT = {
  lines: formatNumber,
  units: formatQuantity,
  value: formatMoney,
};

function LateChanges({ inventory, changes, money }) {
  const attempt = useAttempt();
  const names = (useLateItems(inventory.id, NAMES_SHOWN + 1) ?? []).map(
    (name, index) => (index < NAMES_SHOWN ? shorten(name) : '…'),
  );
  const lines = changes.map(({ total, before, now }) =>
    t(`lateChanges.${total}`, {
      before: FORMAT[total](before, money),
      now: FORMAT[total](now, money),
    }),
  );
  const seen = {
    title: t('lateChanges.seen'),
    onPress: () => attempt(markChangesSeen(inventory)),
  };
  return (
    <Notice
      icon={TriangleAlertIcon}
      text={[t('lateChanges.title'), ...lines, names.join(', ')]
        .join('\n')
        .trim()}
      actions={[seen]}
    />
  );
}

/** What another phone's count or price has changed in a closed inventory, until someone has seen it. */
export default function LateChangesBanner({ inventory }) {
  const money = useMoney();
  const changes = changesSinceClosing(inventory, money.decimals);
  return changes.length ? (
    <LateChanges inventory={inventory} changes={changes} money={money} />
  ) : null;
}
