import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../../components/feedback/toasts.js';
import { listenForScans } from '../../components/scanning/keyStream.js';
import { t } from '../../i18n/index.js';
import { signalScan } from '../../store/app/phone.js';

/**
 * While its screen shows, `onScan` gets each code that a Bluetooth or USB scanner types, wherever
 * the focus is. `onKey` gets what a person types outside any field.
 */
export default function useScans(onScan, onKey) {
  const listener = useRef({}).current;
  Object.assign(listener, { onScan, onKey });
  useFocusEffect(useCallback(() => listenForScans(listener), [listener]));
}

/** For a screen beside a count that counts nothing: a scan there must not pass for counted. */
export function useRefusedScans() {
  const dispatch = useDispatch();
  useScans(code => {
    dispatch(signalScan('failed'));
    showToast({
      title: code,
      detail: t('scan.notCountedBecause', { reason: t('scan.goBack') }),
      tone: 'danger',
    });
  });
}
