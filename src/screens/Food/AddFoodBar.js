import Camera from 'lucide-react-native/icons/camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import Zap from 'lucide-react-native/icons/zap';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFontScale} from '../../components/fontScale';
import {formatDayHeading} from '../../components/food/foodText';
import {QuickAddSheet} from '../../components/food/QuickAddSheet';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {Touchable} from '../../components/Touchable';
import {useCameraPermission} from '../../data/hooks/food/useCameraPermission';
import {useCreateFoodEntries} from '../../data/hooks/food/useFoodMutations';
import {useClockValue} from '../../data/hooks/useClock';
import {useServices} from '../../data/hooks/useServices';
import {getDefaultMeal} from '../../domain/food/meals';
import {createStyleHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

/** Calls `onOpen({meal, mode})` with the meal of the current time of day. */
export function AddFoodBar({date, onOpen}) {
  const {t} = useTranslation('food');
  const styles = useStyles();
  const toast = useToast();
  const fontScale = useFontScale();
  const {links} = useServices();
  const requireEntitlement = useEntitlementGate();
  const meal = useClockValue(getDefaultMeal);
  const isCameraDenied = useCameraPermission().permission === 'denied';
  const createEntries = useCreateFoodEntries();
  const [quickAddTarget, setQuickAddTarget] = useState(null);

  const handleQuickAdded = ({name, undo}) => {
    setQuickAddTarget(null);
    // A sheet that was open at midnight saves to a day that the screen no longer shows.
    const key = quickAddTarget.date === date ? 'added' : 'addedToDay';
    toast.showUndo(t(key, {name, day: formatDayHeading(quickAddTarget.date, date)}), undo);
  };

  return (
    <Row style={styles.bar}>
      <Touchable
        aria-label={t('search.label')}
        style={styles.search}
        onPress={() => onOpen({meal, mode: 'search'})}>
        {fontScale > 1 ? null : <Icon icon={Search} color="secondaryText" />}
        <Text color="secondaryText" numberOfLines={1} style={styles.hint}>
          {t(isCameraDenied ? 'modes.search' : 'search.label')}
        </Text>
      </Touchable>
      <IconButton
        icon={Zap}
        label={t('quickAdd.title')}
        onPress={requireEntitlement(() => setQuickAddTarget({date, meal}))}
      />
      {isCameraDenied ? (
        <Touchable
          aria-label={t('camera.openSettings')}
          accessibilityHint={t('camera.denied')}
          style={styles.settings}
          onPress={() => links.openSettings()}>
          <Text variant="overline" color="secondaryText">
            {t('camera.off')}
          </Text>
          <Text variant="label" color="accentText">
            {t('camera.openSettings')}
          </Text>
        </Touchable>
      ) : (
        <>
          <IconButton
            icon={Camera}
            label={t('photo.open')}
            onPress={() => onOpen({meal, mode: 'photo'})}
          />
          <IconButton
            isPrimary
            icon={ScanBarcode}
            label={t('modes.scan')}
            onPress={() => onOpen({meal, mode: 'scan'})}
          />
        </>
      )}
      {quickAddTarget ? (
        <QuickAddSheet
          {...quickAddTarget}
          createEntries={createEntries}
          onAdded={handleQuickAdded}
          onClose={() => setQuickAddTarget(null)}
        />
      ) : null}
    </Row>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  bar: {
    gap: 6,
    padding: 6,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 18px -10px ${colors.scrim}`,
  },
  search: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.sm,
  },
  hint: {flexShrink: 1},
  settings: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
}));
