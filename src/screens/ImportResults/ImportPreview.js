import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {HeroCard} from '../../components/HeroCard';
import {HeroStats} from '../../components/HeroStats';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {SectionedList} from '../../components/SectionedList';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useImportResults} from '../../data/hooks/events/useResultImport';
import {formatNumber} from '../../i18n/format';
import {ColumnMapping} from './ColumnMapping';
import {DateOrderQuestion} from './DateOrderQuestion';
import {createPreviewItems, PreviewItem} from './PreviewItem';
import {useImportPreview} from './useImportPreview';

const renderItem = ({item}) => <PreviewItem {...item} />;

/** `file` is the result of usePickResultsFile. */
export function ImportPreview({file, onBack}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const toast = useToast();
  const importResults = useImportResults();
  const preview = useImportPreview(file.table);
  const {newRows, knownRows, invalidRows, dateAmbiguity, missingChoice} = preview;
  const items = useMemo(() => createPreviewItems(invalidRows, newRows), [invalidRows, newRows]);

  const count = newRows.length;
  const stats = Object.entries({newRows, knownRows, invalidRows}).map(([name, rows]) => ({
    label: t(`import.counts.${name}`),
    value: formatNumber(rows.length),
  }));
  const handleImported = undo => {
    navigation.goBack();
    toast.showUndo(t('import.imported', {count}), undo);
  };
  const handleImport = () =>
    importResults.mutateAsync(preview.rows).then(handleImported, toast.showError);

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('import.title')} onBack={onBack} />}
      footer={
        <Button
          label={missingChoice ? t('import.title') : t('import.confirm', {count})}
          isDisabled={count === 0}
          isLoading={importResults.isPending}
          onPress={handleImport}
        />
      }>
      <SectionedList
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={
          <Column gap="md">
            <HeroCard>
              <Text variant="overline" color="secondaryText" numberOfLines={2}>
                {file.name}
              </Text>
              {missingChoice ? (
                <Text variant="heading">{t(`import.missing.${missingChoice}`)}</Text>
              ) : (
                <HeroStats stats={stats} />
              )}
            </HeroCard>
            {dateAmbiguity ? (
              <DateOrderQuestion
                ambiguity={dateAmbiguity}
                value={preview.dateOrder}
                onChange={preview.setDateOrder}
              />
            ) : null}
            <ColumnMapping
              table={file.table}
              mapping={preview.mapping}
              onChange={preview.setColumn}
            />
          </Column>
        }
      />
    </Screen>
  );
}
