import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FieldFrame} from './form/FieldFrame';
import {NumberScale} from './NumberScale';

const EFFORTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

/** The optional effort of a ride or workout, from 1 to 10. Pressing the selected key gives null. */
export function EffortScale({value, onChange}) {
  const {t} = useTranslation('today');
  return (
    <FieldFrame
      label={t('effort.question')}
      hint={t(EFFORTS.includes(value) ? `effort.levels.${value}` : 'effort.hint')}>
      <NumberScale
        label={t('effort.label')}
        options={EFFORTS.map(effort => ({value: effort, label: t(`effort.levels.${effort}`)}))}
        value={value}
        keyStyle={styles.key}
        onChange={effort => onChange(effort === value ? null : effort)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Five keys per row.
  key: {flexBasis: '17%', minHeight: 48},
});
