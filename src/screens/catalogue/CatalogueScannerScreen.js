import { t } from '../../i18n/index.js';
import useScans from '../common/useScans.js';
import Scanner from '../scanner/Scanner.js';
import useCatalogueScan from './useCatalogueScan.js';

export default function CatalogueScannerScreen({ navigation }) {
  const follow = useCatalogueScan(navigation.replace);
  useScans(follow);
  return <Scanner title={t('scanner.findTitle')} once onCode={follow} />;
}
