import { memo } from 'react';
import ItemCard from '../../components/ItemCard.js';
import { usePhotoUri } from '../../store/photos.js';
import { useMoney } from '../../store/workspace.js';

function ItemRow({ item, onChoose }) {
  const photoUri = usePhotoUri(item.photoLocalPath);
  return (
    <ItemCard
      item={item}
      photoUri={photoUri}
      money={useMoney()}
      onPress={() => onChoose(item)}
    />
  );
}

export default memo(ItemRow);
