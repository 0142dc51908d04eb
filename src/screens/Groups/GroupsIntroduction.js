import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {HeroCard} from '../../components/HeroCard';
import {ListRow} from '../../components/ListRow';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {CrewIllustration} from './CrewIllustration';

const FEATURES = [
  {name: 'status', icon: Gauge, color: 'positive'},
  {name: 'chat', icon: MessageCircle, color: 'accentText'},
  {name: 'rides', icon: CalendarDays, color: 'ride'},
];

export function GroupsIntroduction({onCreate, onJoin}) {
  const {t} = useTranslation('groups');
  return (
    <>
      <HeroCard>
        <CrewIllustration />
        <Column gap="sm">
          <Text role="heading" variant="title">
            {t('introduction.title')}
          </Text>
          <Text color="secondaryText">{t('introduction.message')}</Text>
        </Column>
        <Column gap="sm">
          <Button label={t('create.title')} onPress={onCreate} />
          <Button variant="secondary" label={t('introduction.join')} onPress={onJoin} />
        </Column>
      </HeroCard>
      <CardList>
        {FEATURES.map(({name, icon, color}) => (
          <ListRow
            key={name}
            icon={icon}
            color={color}
            title={t(`introduction.${name}.title`)}
            subtitle={t(`introduction.${name}.message`)}
          />
        ))}
      </CardList>
    </>
  );
}
