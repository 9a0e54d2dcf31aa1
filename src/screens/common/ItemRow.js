import { memo } from 'react';
import ItemCard from '../../components/lists/ItemCard.js';
import { usePhotoUri } from '../../store/catalogue/photos.js';
import { useMoney } from '../../store/app/workspace.js';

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
