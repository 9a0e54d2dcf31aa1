import { t } from '../../i18n/index.js';
import Scanner from '../scanner/Scanner.js';
import useCatalogueScan from './useCatalogueScan.js';

export default function CatalogueScannerScreen({ navigation }) {
  return (
    <Scanner
      title={t('scanner.findTitle')}
      once
      onCode={useCatalogueScan(navigation.replace)}
    />
  );
}
