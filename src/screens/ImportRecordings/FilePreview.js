import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {HeroCard} from '../../components/HeroCard';
import {HeroStats} from '../../components/HeroStats';
import {SectionedList} from '../../components/SectionedList';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useImportRecordings} from '../../data/hooks/recordings/useRecordingMutations';
import {useSnapshot} from '../../data/hooks/useRecords';
import {planFileImport} from '../../domain/recordings/fileImport';
import {formatNumber} from '../../i18n/format';
import {createFileItems, FileItem} from './FileItem';
import {ImportStep} from './ImportStep';

export function FilePreview({recordings, skippedFiles, onChooseFiles}) {
  const {t} = useTranslation('recordings');
  const navigation = useNavigation();
  const toast = useToast();
  const snapshot = useSnapshot();
  const importRecordings = useImportRecordings();
  const [plan] = useState(() => planFileImport({snapshot, recordings, now: new Date()}));
  const [excludedIds, setExcludedIds] = useState([]);
  const items = useMemo(
    () => createFileItems({plan, skippedFiles, excludedIds}),
    [plan, skippedFiles, excludedIds],
  );

  const selectedRecordings = items.filter(item => item.isSelected).map(item => item.recording);
  const count = selectedRecordings.length;
  const stats = Object.entries({
    new: plan.length,
    known: recordings.length - plan.length,
    skipped: skippedFiles.length,
  }).map(([name, value]) => ({label: t(`files.counts.${name}`), value: formatNumber(value)}));

  const handleToggle = id =>
    setExcludedIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));
  const handleImport = () =>
    importRecordings.mutateAsync(selectedRecordings).then(undo => {
      navigation.popTo('Tabs', {screen: 'Ride'});
      toast.showUndo(t('files.imported', {count}), undo);
    }, toast.showError);

  return (
    <ImportStep
      isScrollable={false}
      footer={
        plan.length === 0 ? (
          <Button label={t('files.chooseOthers')} onPress={onChooseFiles} />
        ) : (
          <Button
            label={t('files.confirm', {count})}
            isDisabled={count === 0}
            isLoading={importRecordings.isPending}
            onPress={handleImport}
          />
        )
      }>
      <SectionedList
        data={items}
        renderItem={({item}) => <FileItem {...item} onToggle={handleToggle} />}
        ListHeaderComponent={
          <HeroCard>
            <Text variant="heading">{t(plan.length > 0 ? 'files.ready' : 'files.nothingNew')}</Text>
            <HeroStats stats={stats} />
          </HeroCard>
        }
      />
    </ImportStep>
  );
}
