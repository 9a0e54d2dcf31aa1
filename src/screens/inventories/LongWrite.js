import LatePill from '../../components/controls/LatePill.js';
import Pill from '../../components/controls/Pill.js';
import PillRow from '../../components/controls/PillRow.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import Message from '../../components/feedback/Message.js';
import { t } from '../../i18n/index.js';
import useProgress from '../../store/progress/useProgress.js';

/**
 * For a panel that ends in one of `store/inventories/longWrites.js`. `run(watch => thunk)` closes
 * it with the write's result. Cancelling waits for the write, which may be past taking back.
 */
export function useLongWrite(close) {
  const { fraction, follow, cancel } = useProgress();
  return {
    fraction,
    run: write => follow(write).then(close),
    cancel: () => (fraction === null ? close() : cancel()),
  };
}

/** The foot of such a panel. The other props are its main button's. */
export function LongWriteButtons({ write, failure, busy, ...main }) {
  return (
    <>
      <Message text={failure} />
      {write.fraction !== null && (
        <ProgressBar fraction={write.fraction} label={main.title} />
      )}
      <PillRow>
        <Pill
          look="outlined"
          title={t('common.cancel')}
          onPress={write.cancel}
        />
        <LatePill {...main} {...(busy && { disabled: true })} />
      </PillRow>
    </>
  );
}
