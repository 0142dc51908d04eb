import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {HeroCard} from '../../components/HeroCard';
import {ProgressBar} from '../../components/ProgressBar';
import {Skeleton} from '../../components/Skeleton';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {formatNumber} from '../../i18n/format';
import {ImportStep} from './ImportStep';

const MAX_SKELETON_COUNT = 3;

export function FileProgress({name, readCount, totalCount, onCancel}) {
  const {t} = useTranslation('recordings');
  return (
    <ImportStep
      footer={<Button variant="secondary" label={t('actions.cancel')} onPress={onCancel} />}>
      <HeroCard>
        <Text variant="overline" color="secondaryText">
          {t('files.reading')}
        </Text>
        <Row accessible role="progressbar" isWrapping align="baseline">
          <Text variant="numeralLarge">{formatNumber(readCount + 1)}</Text>
          <Text variant="heading" color="secondaryText">
            {t('files.ofTotal', {totalCount: formatNumber(totalCount)})}
          </Text>
        </Row>
        <ProgressBar progress={readCount / totalCount} color="ride" />
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {name}
        </Text>
      </HeroCard>
      <Text variant="caption" color="secondaryText" align="center">
        {t('files.readingHint')}
      </Text>
      <Skeleton count={Math.min(totalCount, MAX_SKELETON_COUNT)} />
    </ImportStep>
  );
}
