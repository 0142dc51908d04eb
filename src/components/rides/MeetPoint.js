import {useTranslation} from 'react-i18next';
import {Text} from '../Text';

export function MeetPoint({ride: {meetPoint}, ...textProps}) {
  const {t} = useTranslation('rides');
  return meetPoint ? (
    <Text variant="caption" color="secondaryText" {...textProps}>
      {t('next.meetAt', {meetPoint})}
    </Text>
  ) : null;
}
