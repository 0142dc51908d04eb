import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {BrandBackdrop} from '../../components/BrandBackdrop';
import {LegalLinks} from '../../components/LegalLinks';
import {LogoMark} from '../../components/LogoMark';
import {Screen} from '../../components/Screen';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useSignIn} from '../../data/hooks/account/useSignIn';
import {useServices} from '../../data/hooks/useServices';
import {SPACING, ThemeScope} from '../../theme';

export function SignInScreen() {
  const {t} = useTranslation('entry');
  const {config, links, SignInButton} = useServices();
  const {provider, signIn, isPending, error} = useSignIn();

  return (
    <ThemeScope scheme="dark">
      <Screen requiresConnection backdrop={<BrandBackdrop />}>
        <Column gap="lg" style={styles.intro}>
          <Row>
            <LogoMark />
            <Text variant="numeral">{t('appName')}</Text>
          </Row>
          <Text role="heading" variant="display">
            {t('signIn.title')}
          </Text>
          <Text color="secondaryText" maxFontSizeMultiplier={1.5} style={styles.subtitle}>
            {t('signIn.subtitle')}
          </Text>
        </Column>
        <ErrorBanner error={error} />
        <SignInButton label={t(`signIn.${provider}`)} isLoading={isPending} onPress={signIn} />
        <Column style={styles.legal}>
          <Text variant="caption" color="secondaryText" align="center">
            {t('signIn.consent')}
          </Text>
          <LegalLinks config={config} links={links} />
        </Column>
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  subtitle: {fontSize: 17, lineHeight: 24},
  legal: {marginTop: SPACING.xs, marginBottom: -SPACING.lg},
});
