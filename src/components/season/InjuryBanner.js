import Bandage from 'lucide-react-native/icons/bandage';
import {useTranslation} from 'react-i18next';
import {Banner} from '../Banner';
import {formatInjuredAreas} from './seasonText';

/** Says what `injuredAreas` do to training. `detail` replaces the sentence for all but the head. */
export function InjuryBanner({injuredAreas, detail, ...actionProps}) {
  const {t} = useTranslation('season');
  if (injuredAreas.length === 0) {
    return null;
  }
  const textProps = injuredAreas.includes('head')
    ? {color: 'danger', message: t('injuries.headTitle'), detail: t('injuries.headAdvice')}
    : {
        message: t('injuries.active', {areas: formatInjuredAreas(injuredAreas).toLowerCase()}),
        detail: detail ?? t('injuries.activeDetail', {count: injuredAreas.length}),
      };
  return <Banner icon={Bandage} {...textProps} {...actionProps} />;
}
