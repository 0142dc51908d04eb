import Camera from 'lucide-react-native/icons/camera';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ViewfinderFrame} from '../../components/food/ViewfinderFrame';
import {Spinner} from '../../components/Spinner';
import {useIsOffline} from '../../data/hooks/useIsOffline';
import {SPACING} from '../../theme';
import {PhotoCapture} from './PhotoCapture';

/** Sending the same photo again cannot resolve these errors. */
const PHOTO_ERROR_CODES = ['no_food_found', 'photo_invalid', 'payload_too_large', 'model_refused'];

/** `estimate` is the result of useEstimateRequest. */
export function PhotoPanel({estimate, onSearch}) {
  const {t} = useTranslation('food');
  const isOffline = useIsOffline();

  const {error, variables} = estimate;
  const hasPhoto = estimate.isPending || estimate.isSuccess;
  const isRetryable = !PHOTO_ERROR_CODES.includes(error?.code);

  if (isOffline && !hasPhoto) {
    return (
      <EmptyState icon={Camera} title={t('photo.offlineTitle')} message={t('photo.offlineMessage')}>
        <Button variant="secondary" label={t('photo.offlineAction')} onPress={onSearch} />
      </EmptyState>
    );
  }
  return (
    <>
      <ErrorBanner error={error} onRetry={isRetryable ? () => estimate.mutate(variables) : null} />
      {hasPhoto ? (
        <ViewfinderFrame
          preview={<Image source={{uri: variables.photo.uri}} style={StyleSheet.absoluteFill} />}
          hint={t(estimate.isPending ? 'estimate.pending' : 'estimate.ready')}>
          <View style={styles.spinner}>
            <Spinner />
          </View>
          <Button
            isCompact
            variant="secondary"
            label={t('actions.cancel')}
            onPress={estimate.cancelRequest}
          />
        </ViewfinderFrame>
      ) : (
        <PhotoCapture onPhoto={photo => estimate.mutate({photo})} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: {paddingLeft: SPACING.md, paddingRight: SPACING.xs},
});
