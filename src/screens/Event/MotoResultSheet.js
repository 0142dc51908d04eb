import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {getRideTitle} from '../../components/rides/rideText';
import {useSavePartResult} from '../../data/hooks/rides/useRideMutations';
import {findClassFieldSize} from '../../domain/events/events';
import {ResultSheet} from './ResultSheet';

export function MotoResultSheet({event, part, onClose}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const savePartResult = useSavePartResult();

  const handleOpenPart = () => {
    onClose();
    navigation.navigate('PreRide', {rideId: part.id});
  };

  return (
    <ResultSheet
      overline={getRideTitle(event)}
      title={getRideTitle(part)}
      headerAction={<IconButton icon={Ellipsis} label={t('parts.open')} onPress={handleOpenPart} />}
      result={part}
      suggestions={{raceOutcome: 'finished', fieldSize: findClassFieldSize(event, part.raceClass)}}
      mutation={savePartResult}
      variables={{rideId: part.id}}
      onClose={onClose}
    />
  );
}
