import { StyleSheet, View } from 'react-native';
import {
  CameraIcon,
  ImagesIcon,
  TrashIcon,
} from '../../components/display/icons.js';
import Message from '../../components/feedback/Message.js';
import Photo from '../../components/display/Photo.js';
import TextButton from '../../components/controls/TextButton.js';
import useTask from '../../components/forms/useTask.js';
import { t } from '../../i18n/index.js';
import { usePhotoUri } from '../../store/catalogue/photos.js';
import { layout } from '../../theme/index.js';

/** `photo` is a `usePhotoDraft`; `item` has the photo that is stored now, if any. */
export default function PhotoEditor({ photo, item }) {
  const task = useTask();
  const storedUri = usePhotoUri(item?.photoLocalPath);
  const untouched = photo.draft === undefined;
  const hasPhoto = Boolean(
    untouched ? item?.photoLocalPath || item?.photoRemoteUrl : photo.draft,
  );
  const pick = source => () => task.run(() => photo.pick(source));
  return (
    <View>
      <View style={[layout.row, styles.editor]}>
        <Photo
          uri={untouched ? storedUri : photo.draft?.uri}
          size={88}
          label={t('photo.label')}
        />
        <View style={styles.buttons}>
          <TextButton
            icon={CameraIcon}
            title={t('photo.camera')}
            onPress={pick('camera')}
          />
          <TextButton
            icon={ImagesIcon}
            title={t('photo.gallery')}
            onPress={pick('gallery')}
          />
          {hasPhoto && (
            <TextButton
              icon={TrashIcon}
              tone="danger"
              title={t('photo.remove')}
              onPress={photo.remove}
            />
          )}
        </View>
      </View>
      <Message text={task.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 8 },
  buttons: { flex: 1, alignItems: 'flex-start' },
});
