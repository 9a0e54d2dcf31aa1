import { errorText, t } from '../../i18n/index.js';
import { describeChange } from '../../utils/describe.js';
import { formatNumber, shorten } from '../../utils/format.js';

const CARDS = {
  counted: ({ change, packSize }) => ({
    detail:
      packSize > 1
        ? t('scan.packCounted', {
            size: formatNumber(packSize),
            change: describeChange(change),
          })
        : describeChange(change),
  }),
  notCounted: ({ error }) => ({
    detail: error
      ? t('scan.notCountedBecause', { reason: errorText(error) })
      : t('scan.notCounted'),
    tone: 'danger',
  }),
  notSaved: ({ error }) => ({ detail: errorText(error), tone: 'danger' }),
  dropped: ({ typed }) => ({
    detail: t('scan.dropped', { typed: shorten(typed) }),
    tone: 'danger',
  }),
  tallied: ({ tally }) => ({
    detail: t('scan.tallied', { times: formatNumber(tally) }),
    tone: 'slate',
  }),
  linked: ({ code }) => ({ detail: t('change.link', { code: shorten(code) }) }),
  removed: () => ({ detail: t('count.removed') }),
};

/** The props of the FeedbackCard for a notice of src/rules/scanning/countFlow.js. */
export default function describeNotice(notice) {
  const { detail, tone } = CARDS[notice.say](notice);
  return notice.subject
    ? { title: notice.subject, detail, tone }
    : { title: detail, tone };
}
