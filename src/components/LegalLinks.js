import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Row} from './Stack';
import {useToast} from './Toast';

/** `config` and `links` are the services of those names. */
export function LegalLinks({config, links}) {
  const {t} = useTranslation('entry');
  const toast = useToast();
  return (
    <Row isWrapping gap="lg" style={{justifyContent: 'center'}}>
      {Object.entries({terms: config.termsUrl, privacy: config.privacyUrl}).map(([name, url]) => (
        <Button
          key={name}
          role="link"
          variant="link"
          label={t(`legal.${name}`)}
          onPress={() =>
            links.openUrl(url).catch(() => toast.showMessage(t('settings:linkFailed')))
          }
        />
      ))}
    </Row>
  );
}
