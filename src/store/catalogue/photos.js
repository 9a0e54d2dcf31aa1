import { useEffect, useState } from 'react';
import {
  deletePhoto,
  discardPhoto,
  photoUri,
  pickPhoto,
} from '../../device/photos';
import { t } from '../../i18n/index.js';

// A picture that cannot be shown or deleted is no reason to fail a save or a screen.
const ignore = () => {};

export const forgetPhoto = async name =>
  name && deletePhoto(name).catch(ignore);

/** Where an <Image> finds the kept photo with this name, or null. */
export function usePhotoUri(name) {
  const [found, setFound] = useState({});
  useEffect(() => {
    let wanted = true;
    if (name) {
      photoUri(name).then(uri => wanted && setFound({ name, uri }), ignore);
    }
    return () => {
      wanted = false;
    };
  }, [name]);
  return name && found.name === name ? found.uri : null;
}

/**
 * A form's photo: undefined while untouched, null once removed, or a draft. A draft's file goes
 * when it is replaced or the form closes.
 */
export function usePhotoDraft() {
  const [draft, setDraft] = useState(undefined);
  useEffect(
    () => (draft ? () => discardPhoto(draft).catch(ignore) : undefined),
    [draft],
  );

  return {
    draft,
    remove: () => setDraft(null),
    async pick(source) {
      const picked = await pickPhoto(source, {
        cropTitle: t('photo.crop'),
        chooseText: t('photo.choose'),
        cancelText: t('common.cancel'),
      });
      if (picked) {
        setDraft(picked);
      }
    },
  };
}
