import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../SegmentedControl';
import {Column} from '../Stack';
import {Text} from '../Text';
import {describePack, listShareOptions} from './fuelText';

/** Asks for the `share`, a key of PACK_SHARES, that the rider had of `pack`. */
export function PackQuestion({pack, share, units, onChange}) {
  const {t} = useTranslation('fuel');
  return (
    <>
      <Column>
        <Text role="heading" variant="rowTitle">
          {t('intake.question')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {describePack(pack, units)}
        </Text>
      </Column>
      <SegmentedControl
        label={t('intake.question')}
        options={listShareOptions()}
        value={share}
        onChange={onChange}
      />
    </>
  );
}
