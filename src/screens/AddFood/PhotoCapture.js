import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ViewfinderFrame} from '../../components/food/ViewfinderFrame';
import {IconButton} from '../../components/IconButton';
import {useToast} from '../../components/Toast';
import {useCameraPermission} from '../../data/hooks/food/useCameraPermission';
import {useServices} from '../../data/hooks/useServices';

/** Calls `onPhoto` with a FormData file from the camera or the photo library. */
export function PhotoCapture({onPhoto}) {
  const {t} = useTranslation('food');
  const toast = useToast();
  const {camera, photoPicker} = useServices();
  const isGranted = useCameraPermission().permission === 'granted';
  const viewfinderRef = useRef(null);
  const [isBusy, setIsBusy] = useState(false);
  const [hasCameraError, setHasCameraError] = useState(false);

  const submitPhoto = async getPhoto => {
    setIsBusy(true);
    const photo = await getPhoto().catch(toast.showError);
    setIsBusy(false);
    if (photo) {
      onPhoto(photo);
    }
  };

  const preview = (
    <camera.PhotoViewfinder ref={viewfinderRef} isActive onError={() => setHasCameraError(true)} />
  );
  return (
    <ViewfinderFrame
      preview={isGranted ? preview : null}
      hint={t(hasCameraError ? 'errors.camera_failed' : 'photo.hint')}>
      <Button
        isCompact
        icon={Camera}
        label={t('photo.take')}
        isDisabled={isBusy || !isGranted}
        onPress={() => submitPhoto(viewfinderRef.current.takePhoto)}
      />
      <IconButton
        icon={Images}
        label={t('photo.library')}
        isDisabled={isBusy}
        onPress={() => submitPhoto(photoPicker.pickPhoto)}
      />
    </ViewfinderFrame>
  );
}
