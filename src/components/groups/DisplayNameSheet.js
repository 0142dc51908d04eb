import {useTranslation} from 'react-i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {NameSheet} from './NameSheet';

export function DisplayNameSheet(sheetProps) {
  const {t} = useTranslation('groups');
  return (
    <NameSheet
      title={t('displayName.title')}
      label={t('displayName.label')}
      hint={t('displayName.hint')}
      bounds={fieldBounds.DisplayNameRequest.displayName}
      {...sheetProps}
    />
  );
}
