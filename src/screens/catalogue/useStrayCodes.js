import { showToast } from '../../components/feedback/toasts.js';
import { t } from '../../i18n/index.js';
import { AppError } from '../../rules/AppError.js';
import { cleanCode, codeKey } from '../../rules/codes.js';
import { signalScan } from '../../store/app/phone.js';
import useAttempt from '../common/useAttempt.js';
import useScans from '../common/useScans.js';

/** In the item form, a scan outside the code fields fills the barcode, or else is one more code. */
export default function useStrayCodes(form, moreCodes) {
  const attempt = useAttempt();
  useScans(raw =>
    attempt(dispatch => {
      const code = cleanCode(raw);
      const barcode = form.getValues('barcode');
      const keys = [barcode, ...moreCodes.typedCodes()].map(codeKey);
      if (keys.includes(codeKey(code))) {
        throw new AppError('codeRepeated');
      }
      if (barcode) {
        moreCodes.add(code);
      } else {
        form.setValue('barcode', code, { shouldDirty: true });
      }
      dispatch(signalScan('found'));
      showToast({ title: code, detail: t('item.codeTaken') });
    }),
  );
}
