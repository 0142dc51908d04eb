import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';
import {formatDayAndTime, formatMeasurements} from '../../components/connections/connectionText';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ActivityThumbnail} from '../../components/recordings/ActivityThumbnail';
import {getRideTitle} from '../../components/rides/rideText';
import {Text} from '../../components/Text';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {getErrorMessage} from '../../i18n';
import {joinDetails} from '../../i18n/format';
import {createStyleHook, RADII, SPACING} from '../../theme';

const addHeading = items =>
  items.length > 0 ? [{type: 'heading', id: items[0].type}, ...items] : [];

/** Returns the preview as a flat list for FileItem. `plan` is the result of planFileImport. */
export function createFileItems({plan, skippedFiles, excludedIds}) {
  return [
    plan.map(item => {
      const {id} = item.recording;
      return {...item, type: 'new', id, isSelected: !excludedIds.includes(id)};
    }),
    skippedFiles.map((file, index) => ({type: 'skipped', id: String(index), file})),
  ].flatMap(addHeading);
}

export function FileItem({type, id, file, ...recordingProps}) {
  const {t} = useTranslation('recordings');
  const styles = useStyles();

  if (type === 'heading') {
    return (
      <Text role="heading" variant="overline" color="secondaryText" style={styles.heading}>
        {t(`files.counts.${id}`)}
      </Text>
    );
  }
  if (type === 'skipped') {
    const title = file.name || t('connections:names.file');
    return (
      <ListRow
        accessible
        icon={FileX}
        color="warning"
        title={title}
        subtitle={getErrorMessage(file.error)}
        style={styles.row}
      />
    );
  }
  return <RecordingRow {...recordingProps} />;
}

function RecordingRow({recording, activity, ride, isSelected, onToggle}) {
  const {t} = useTranslation('recordings');
  const styles = useStyles();
  const today = useToday();
  const units = useUnits();

  const {distanceKm, durationMin, lapSummary} = recording;
  const lines = [
    joinDetails(
      formatMeasurements({distanceKm, durationMin}, units),
      lapSummary && t('laps.count', {count: lapSummary.lapCount}),
    ),
    ride
      ? t('files.joinsRide', {rideTitle: getRideTitle(ride)})
      : (recording.name ?? t('files.newRide')),
  ];
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      leading={<ActivityThumbnail activity={activity} />}
      title={formatDayAndTime(recording.startTime, today)}
      subtitle={lines.join('\n')}
      accessory={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accentText' : 'secondaryText'}
          size={22}
        />
      }
      style={styles.row}
      onPress={() => onToggle(recording.id)}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  heading: {paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs},
  row: {
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.row,
    backgroundColor: colors.surface,
  },
}));
