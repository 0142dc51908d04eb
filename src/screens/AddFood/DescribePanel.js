import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {TextField} from '../../components/form/TextField';
import {Text} from '../../components/Text';
import fieldBounds from '../../domain/fieldBounds.json';

/** `form` holds the description as `text`. `estimate` is the result of useEstimateRequest. */
export function DescribePanel({form, estimate}) {
  const {t} = useTranslation('food');

  const handleEstimate = form.handleSubmit(({text}) => {
    Keyboard.dismiss();
    estimate.mutate({text: text.trim()});
  });

  return (
    <>
      <Card>
        <TextField
          multiline
          autoFocus
          control={form.control}
          name="text"
          label={t('describe.label')}
          placeholder={t('describe.placeholder')}
          bounds={fieldBounds.Body_estimate_meal.text}
          isRequired
        />
        <ErrorBanner error={estimate.error} />
        <Button
          icon={Sparkles}
          label={t(estimate.isPending ? 'estimate.pending' : 'describe.submit')}
          isLoading={estimate.isPending}
          onPress={handleEstimate}
        />
      </Card>
      {estimate.isPending ? (
        <Button variant="link" label={t('actions.cancel')} onPress={estimate.cancelRequest} />
      ) : (
        <Text variant="caption" color="secondaryText" align="center">
          {t('describe.hint')}
        </Text>
      )}
    </>
  );
}
