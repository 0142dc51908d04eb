import FileBraces from 'lucide-react-native/icons/file-braces';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {OptionCards} from '../../components/OptionCards';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {RecordCounts} from '../../components/settings/RecordCounts';
import {TopicHero} from '../../components/settings/TopicHero';
import {Text} from '../../components/Text';
import {useExport} from '../../data/hooks/account/useExport';
import {useIsHistoryLoaded, useSnapshot} from '../../data/hooks/useRecords';

const FORMAT_ICONS = {json: FileBraces, csv: Table};

export function ExportScreen({navigation}) {
  const {t} = useTranslation('settings');
  const snapshot = useSnapshot();
  const isHistoryLoaded = useIsHistoryLoaded();
  const {mutate: exportData, reset, isPending, variables, error} = useExport();
  const [format, setFormat] = useState('json');

  const isServerUnavailable = error?.code === 'server_data_unavailable';
  // The sheet stays open meanwhile: iOS cannot present the share sheet over one that is closing.
  const isExportingPhoneOnly = isPending && variables.isPhoneOnly;
  const options = Object.entries(FORMAT_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`export.${value}.label`),
    description: t(`export.${value}.description`),
  }));

  return (
    <Screen
      header={<StackHeader title={t('export.title')} onBack={navigation.goBack} />}
      footer={
        <>
          <ErrorBanner error={isServerUnavailable ? null : error} />
          <Button
            label={t(`export.${format}.action`)}
            isLoading={isPending}
            onPress={() => exportData({format})}
          />
        </>
      }>
      <TopicHero icon={Share} title={t('export.heading')} message={t('export.message')}>
        <RecordCounts snapshot={snapshot} isLoaded={isHistoryLoaded} />
      </TopicHero>
      <OptionCards
        label={t('export.format')}
        options={options}
        value={format}
        onChange={setFormat}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t('export.footnote')}
      </Text>
      {isServerUnavailable || isExportingPhoneOnly ? (
        <ConfirmSheet
          title={t('export.phoneOnly.title')}
          message={t('export.phoneOnly.message')}
          confirmLabel={t('export.phoneOnly.action')}
          isDestructive={false}
          isPending={isPending}
          onConfirm={() => exportData({format, isPhoneOnly: true})}
          onClose={reset}
        />
      ) : null}
    </Screen>
  );
}
