import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import useConfirm from '../../components/overlays/useConfirm.js';
import { t } from '../../i18n/index.js';

/** Asks before unsaved changes are left behind. Returns a function that lifts the guard. */
export default function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const lifted = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = {
      title: t('discard.title'),
      text: t('discard.text'),
      yes: t('discard.yes'),
      no: t('discard.no'),
      danger: true,
    };
    if (lifted.current || (await confirm(question))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    lifted.current = true;
  };
}
