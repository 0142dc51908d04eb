import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {StackHeader} from '../../components/ScreenHeader';
import {ExerciseSheet} from '../../components/training/ExerciseSheet';
import {ExerciseBrowser} from './ExerciseBrowser';

export function ExerciseLibraryScreen({navigation}) {
  const {t} = useTranslation('training');
  const [openExerciseId, setOpenExerciseId] = useState(null);

  const header = (
    <StackHeader title={t('library.title')} onBack={navigation.goBack}>
      <IconButton
        icon={Plus}
        label={t('own.title')}
        onPress={() => navigation.navigate('ChooseExercises')}
      />
    </StackHeader>
  );
  return (
    <>
      <ExerciseBrowser header={header} onPressExercise={setOpenExerciseId} />
      {openExerciseId ? (
        <ExerciseSheet exerciseId={openExerciseId} onClose={() => setOpenExerciseId(null)} />
      ) : null}
    </>
  );
}
