import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {normalizeBarcode} from '../../domain/food/barcode';
import {Button} from '../Button';
import {Card} from '../Card';
import {FieldFrame} from '../form/FieldFrame';
import {InputBox} from '../form/InputBox';

/** `lookup` is the mutation of useBarcodeLookup. */
export function BarcodeForm({lookup, onUseCamera}) {
  const {t} = useTranslation('food');
  const {control, handleSubmit} = useForm({defaultValues: {code: ''}});
  const {field, fieldState} = useController({
    control,
    name: 'code',
    rules: {validate: code => normalizeBarcode(code) !== null || t('scan.invalidCode')},
  });
  const handleLookup = handleSubmit(({code}) => lookup.mutate(normalizeBarcode(code)));

  return (
    <>
      <Card>
        <FieldFrame label={t('scan.code')} hint={t('scan.codeHint')} error={fieldState.error}>
          <InputBox
            ref={field.ref}
            autoFocus
            label={t('scan.code')}
            keyboardType="number-pad"
            value={field.value}
            hasError={fieldState.invalid}
            onChangeText={field.onChange}
            onSubmitEditing={handleLookup}
          />
        </FieldFrame>
        <Button label={t('scan.lookUp')} isLoading={lookup.isPending} onPress={handleLookup} />
      </Card>
      {onUseCamera ? (
        <Button variant="link" label={t('scan.useCamera')} onPress={onUseCamera} />
      ) : null}
    </>
  );
}
