import {useTranslation} from 'react-i18next';
import {getMemberBand} from '../../domain/memberStatus';
import {BAND_COLORS} from '../readiness/bandColors';
import {StatusChip} from '../StatusChip';

export function MemberBandChip({member, now}) {
  const {t} = useTranslation('groups');
  const band = getMemberBand(member, now);
  return (
    <StatusChip
      label={t(band ? `today:bands.${band}` : 'member.noBand')}
      color={BAND_COLORS[band]}
    />
  );
}
