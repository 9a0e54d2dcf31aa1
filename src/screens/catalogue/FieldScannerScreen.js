import { t } from '../../i18n/index.js';
import { ITEM_FIELDS } from '../../rules/fields.js';
import { signalScan } from '../../store/app/phone.js';
import Scanner from '../scanner/Scanner.js';
import useAttempt from '../common/useAttempt.js';
import useScans from '../common/useScans.js';

/** Scans one code into the item form's barcode or SKU. */
export default function FieldScannerScreen({ navigation, route }) {
  const { field } = route.params;
  const attempt = useAttempt();

  const take = raw =>
    attempt(dispatch => {
      const scanned = { field, code: ITEM_FIELDS[field](raw) };
      dispatch(signalScan('found'));
      navigation.popTo('ItemForm', { scanned }, { merge: true });
    });
  useScans(take);

  return <Scanner title={t(`item.scan.${field}`)} once onCode={take} />;
}
