import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {InjuryBanner} from '../../components/season/InjuryBanner';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useOpenInjuries, useSetInjury} from '../../data/hooks/season/useInjuries';
import {INJURY_AREAS} from '../../domain/season/injuries';
import {formatDate} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {QuestionHeading} from './QuestionHeading';

export function InjuriesScreen({navigation}) {
  const {t} = useTranslation('season');
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const injuries = useOpenInjuries();
  const setInjury = useSetInjury();

  const renderArea = area => {
    const injury = injuries.find(candidate => candidate.area === area);
    const hint = area === 'head' ? t('injuries.headHint') : null;
    return (
      <SwitchRow
        key={area}
        title={t(`injuries.areas.${area}`)}
        subtitle={
          injury ? t('injuries.since', {date: formatDate(injury.startDate, 'dayMonth')}) : hint
        }
        value={Boolean(injury)}
        onChange={requireEntitlement(isInjured =>
          setInjury.mutate({area, isInjured}, {onError: toast.showError}),
        )}
      />
    );
  };

  return (
    <Screen
      header={<StackHeader title={t('injuries.title')} onBack={navigation.goBack} />}
      footer={
        injuries.length > 0 ? <InjuryBanner injuredAreas={injuries.map(({area}) => area)} /> : null
      }>
      <QuestionHeading question={t('injuries.question')} message={t('injuries.message')} />
      <CardList>{renderArea('head')}</CardList>
      <CardList>{INJURY_AREAS.filter(area => area !== 'head').map(renderArea)}</CardList>
      <Text variant="caption" color="secondaryText" align="center">
        {t('injuries.disclaimer')}
      </Text>
    </Screen>
  );
}
