import { useNavigation } from '@react-navigation/native';
import { ScanBarcodeIcon } from '../../components/display/icons.js';
import Notice from '../../components/feedback/Notice.js';
import { t } from '../../i18n/index.js';
import { counting } from '../../utils/describe.js';

export default function UnnamedBanner({ inventory: { id, unnamed } }) {
  const { navigate } = useNavigation();
  if (!unnamed) {
    return null;
  }
  return (
    <Notice
      icon={ScanBarcodeIcon}
      text={counting('unnamed.banner', unnamed)}
      actions={[
        {
          title: t('unnamed.review'),
          onPress: () => navigate('Unnamed', { inventoryId: id }),
        },
      ]}
    />
  );
}
