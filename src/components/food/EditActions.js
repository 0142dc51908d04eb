import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../Banner';
import {Button} from '../Button';
import {Column, Row} from '../Stack';

/** The footer of a sheet that edits a record. Without `onDelete` it has only Save. */
export function EditActions({saveMutation, deleteMutation, onSave, onDelete}) {
  const {t} = useTranslation();
  return (
    <>
      <ErrorBanner error={saveMutation.error ?? deleteMutation?.error} />
      <Row>
        {onDelete ? (
          <Button
            variant="danger"
            label={t('actions.delete')}
            isDisabled={deleteMutation.isPending}
            onPress={onDelete}
          />
        ) : null}
        <Column isFlexible>
          <Button label={t('actions.save')} isLoading={saveMutation.isPending} onPress={onSave} />
        </Column>
      </Row>
    </>
  );
}
