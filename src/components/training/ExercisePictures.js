import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {EXERCISE_IMAGES} from '../../assets/exercises';
import {createStyleHook, RADII, SPACING} from '../../theme';
import {getExerciseName} from './trainingText';

const FRAME_GAP = SPACING.sm;

/** Returns the direction, row or column, that shows two frames largest, and the frames' size. */
function fitFrames({width, height}, aspectRatio) {
  const rowHeight = Math.min(height, (width - FRAME_GAP) / 2 / aspectRatio);
  const columnHeight = Math.min((height - FRAME_GAP) / 2, width / aspectRatio);
  const frameHeight = Math.max(0, rowHeight, columnHeight);
  return {
    flexDirection: rowHeight >= columnHeight ? 'row' : 'column',
    frameSize: {width: frameHeight * aspectRatio, height: frameHeight},
  };
}

/** The start and end frames, filling the parent. They are lit for the hero color. */
export function ExercisePictures({exerciseId}) {
  const {t} = useTranslation('training');
  const styles = useStyles();
  const [size, setSize] = useState({width: 0, height: 0});
  const {start, end, aspectRatio} = EXERCISE_IMAGES[exerciseId];
  const {flexDirection, frameSize} = fitFrames(size, aspectRatio);

  return (
    <View
      accessible
      role="img"
      aria-label={t('exercise.pictures', {name: getExerciseName(exerciseId)})}
      style={styles.container}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <View style={[styles.frames, {flexDirection}]}>
        <Image source={start} resizeMethod="resize" style={frameSize} />
        <Image source={end} resizeMethod="resize" style={frameSize} />
      </View>
    </View>
  );
}

export function ExerciseThumbnail({exerciseId, size = 76}) {
  const {t} = useTranslation('training');
  const styles = useStyles();
  return (
    <View style={[styles.thumbnail, {width: size, height: size}]}>
      <Image
        accessible
        aria-label={t('exercise.picture', {name: getExerciseName(exerciseId)})}
        source={EXERCISE_IMAGES[exerciseId].end}
        resizeMethod="resize"
        resizeMode="contain"
        style={styles.thumbnailImage}
      />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  container: {flex: 1},
  frames: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'space-evenly'},
  thumbnail: {
    padding: SPACING.xs,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.hero,
  },
  thumbnailImage: {width: '100%', height: '100%'},
}));
