import {useNavigation} from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {MaxFontScaleContext} from '../../components/fontScale';
import {HeroCard} from '../../components/HeroCard';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';

// The three columns of the example must stay side by side at 320 pt.
const MAX_EXAMPLE_FONT_SCALE = 1.15;

export function ImportIntroduction({error, isLoading, onChooseFile}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  return (
    <Screen
      header={<StackHeader title={t('import.title')} onClose={navigation.goBack} />}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('import.chooseFile')} isLoading={isLoading} onPress={onChooseFile} />
        </>
      }>
      <HeroCard>
        <EmptyState
          icon={FileSpreadsheet}
          title={t('import.introTitle')}
          message={t('import.introMessage')}
        />
      </HeroCard>
      <Card>
        <Text variant="overline" color="secondaryText">
          {t('import.exampleTitle')}
        </Text>
        <MaxFontScaleContext value={MAX_EXAMPLE_FONT_SCALE}>
          <Row isSpread align="flex-start">
            {t('import.exampleColumns', {returnObjects: true}).map(([header, ...cells]) => (
              <Column key={header} gap="xs">
                <Text variant="label">{header}</Text>
                {cells.map(cell => (
                  <Text key={cell} variant="caption">
                    {cell}
                  </Text>
                ))}
              </Column>
            ))}
          </Row>
        </MaxFontScaleContext>
        <Text variant="caption" color="secondaryText">
          {t('import.exampleHint')}
        </Text>
      </Card>
    </Screen>
  );
}
