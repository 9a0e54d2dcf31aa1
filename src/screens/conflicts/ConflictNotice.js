import { FlagIcon } from '../../components/display/icons.js';
import Notice from '../../components/feedback/Notice.js';
import { t } from '../../i18n/index.js';
import { conflictChoices } from '../../rules/records/countEdits.js';
import { settleConflict } from '../../store/conflicts/conflicts.js';
import { formatQuantity } from '../../utils/format.js';

const describeCount = quantity =>
  quantity === null ? t('conflicts.removed') : formatQuantity(quantity);

/** A line's conflict, if it has one, and its answers. `perform` dispatches the one chosen. */
export default function ConflictNotice({ inventoryId, row, locked, perform }) {
  if (!row.otherCounts) {
    return null;
  }
  const { quantities, sum, share } = conflictChoices(row);
  const answer = (key, quantity) => ({
    title: t(`conflicts.${key}`, { quantity: describeCount(quantity) }),
    onPress: () => perform(settleConflict(inventoryId, row.id, quantity)),
  });
  if (quantities.every(quantity => quantity === null)) {
    return (
      <Notice
        icon={FlagIcon}
        text={t('conflicts.linkedTwice')}
        actions={locked ? [] : [answer('corrected', null)]}
      />
    );
  }
  const answers = [...new Set(quantities)].map(quantity =>
    answer(quantity === null ? 'remove' : 'keep', quantity),
  );
  if (sum !== null) {
    answers.unshift(answer(quantities.length > 2 ? 'addAll' : 'addBoth', sum));
  }
  return (
    <Notice
      icon={FlagIcon}
      text={t(share ? 'conflicts.countsFrom' : 'conflicts.counts', {
        share: share && formatQuantity(share),
        counts: quantities.map(describeCount).join(' | '),
      })}
      actions={locked ? [] : answers}
    />
  );
}
