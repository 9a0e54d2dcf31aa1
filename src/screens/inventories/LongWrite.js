import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import Pill from '../../components/controls/Pill.js';
import PillRow from '../../components/controls/PillRow.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import Message from '../../components/feedback/Message.js';
import { t } from '../../i18n/index.js';

/**
 * For a panel that ends in one of `store/inventories/longWrites.js`. `run(watch => thunk)` closes
 * it with the write's result. Cancelling waits for the write, which may be past taking back.
 */
export function useLongWrite(close) {
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(null);
  const cancelled = useRef(false);
  useEffect(
    () => () => {
      cancelled.current = true;
    },
    [],
  );

  return {
    progress,
    cancel() {
      cancelled.current = true;
      if (progress === null) {
        close();
      }
    },
    async run(write) {
      const isCancelled = () => cancelled.current;
      setProgress(0);
      try {
        close(await dispatch(write({ onProgress: setProgress, isCancelled })));
      } catch (error) {
        setProgress(null);
        cancelled.current = false;
        throw error;
      }
    },
  };
}

/** The foot of such a panel. The other props are its main button's. */
export function LongWriteButtons({ write, failure, ...main }) {
  return (
    <>
      <Message text={failure} />
      {write.progress !== null && (
        <ProgressBar fraction={write.progress} label={main.title} />
      )}
      <PillRow>
        <Pill
          look="outlined"
          title={t('common.cancel')}
          onPress={write.cancel}
        />
        <Pill {...main} />
      </PillRow>
    </>
  );
}
