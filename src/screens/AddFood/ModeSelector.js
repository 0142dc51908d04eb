import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useFontScale} from '../../components/fontScale';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useIsCompactWindow} from '../../components/useIsCompactWindow';
import {useServices} from '../../data/hooks/useServices';

export const CAMERA_MODES = ['scan', 'photo'];

const MODE_ICONS = {search: Search, scan: ScanBarcode, photo: Camera, describe: Sparkles};

export function ModeSelector({mode, isCameraDenied, onChange}) {
  const {t} = useTranslation('food');
  const {links} = useServices();
  const isCompact = useIsCompactWindow();
  const fontScale = useFontScale();

  const hasIcons = isCameraDenied || (!isCompact && fontScale <= 1);
  const options = Object.entries(MODE_ICONS)
    .filter(([value]) => !(isCameraDenied && CAMERA_MODES.includes(value)))
    .map(([value, icon]) => ({value, label: t(`modes.${value}`), icon: hasIcons ? icon : null}));

  return (
    <>
      <SegmentedControl
        label={t('modes.label')}
        options={options}
        value={mode}
        onChange={onChange}
      />
      {isCameraDenied ? (
        <Banner
          icon={CameraOff}
          color="accentText"
          message={t('camera.denied')}
          actionLabel={t('camera.openSettings')}
          onAction={() => links.openSettings()}
        />
      ) : null}
    </>
  );
}
