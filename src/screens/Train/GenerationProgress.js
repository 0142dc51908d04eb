import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Spinner} from '../../components/Spinner';
import {useSecondsSince} from '../../data/hooks/useClock';
import {ThemeScope} from '../../theme';

const SLOW_REQUEST_SEC = 8;

export function GenerationProgress({onCancel}) {
  const {t} = useTranslation('training');
  const [startedAt] = useState(Date.now);
  const seconds = useSecondsSince(startedAt);
  const hintKey = seconds < SLOW_REQUEST_SEC ? 'plan.generatingHint' : 'plan.generatingSlow';
  return (
    <ThemeScope scheme="dark">
      <Card>
        <ListRow
          leading={<Spinner />}
          title={t('plan.generating')}
          subtitle={t(hintKey, {seconds})}
          trailing={<Button variant="link" label={t('actions.cancel')} onPress={onCancel} />}
        />
      </Card>
    </ThemeScope>
  );
}
