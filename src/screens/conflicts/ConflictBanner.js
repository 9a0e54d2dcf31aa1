import { useNavigation } from '@react-navigation/native';
import { FlagIcon } from '../../components/display/icons.js';
import Notice from '../../components/feedback/Notice.js';
import { t } from '../../i18n/index.js';
import { counting } from '../../utils/describe.js';

export default function ConflictBanner({ inventory }) {
  const navigation = useNavigation();
  const review = {
    title: t('conflicts.review'),
    onPress: () =>
      navigation.navigate('Conflicts', { inventoryId: inventory.id }),
  };
  return inventory.conflicts > 0 ? (
    <Notice
      icon={FlagIcon}
      text={counting('conflicts.open', inventory.conflicts)}
      actions={[review]}
    />
  ) : null;
}
