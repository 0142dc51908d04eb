import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import Watch from 'lucide-react-native/icons/watch';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {HeroCard} from '../../components/HeroCard';
import {ListRow} from '../../components/ListRow';
import {ImportStep} from './ImportStep';

const FACTS = [
  {name: 'formats', icon: FolderArchive, color: 'accentText'},
  {name: 'laps', icon: Timer, color: 'ride'},
  {name: 'privacy', icon: Lock, color: 'positive'},
];

export function FileIntroduction({error, onChooseFiles}) {
  const {t} = useTranslation('recordings');
  return (
    <ImportStep
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('files.choose')} onPress={onChooseFiles} />
        </>
      }>
      <HeroCard>
        <EmptyState icon={Watch} title={t('files.introTitle')} message={t('files.introMessage')} />
      </HeroCard>
      <CardList>
        {FACTS.map(({name, ...appearance}) => (
          <ListRow
            key={name}
            accessible
            {...appearance}
            title={t(`files.facts.${name}.title`)}
            subtitle={t(`files.facts.${name}.detail`)}
          />
        ))}
      </CardList>
    </ImportStep>
  );
}
