import {useTranslation} from 'react-i18next';
import {HeroStats} from '../../components/HeroStats';
import {formatLapTime} from '../../components/recordings/recordingText';
import {Text} from '../../components/Text';
import {useEarlierCircuitRides} from '../../data/hooks/recordings/useRecordings';
import {summarizeMotos} from '../../domain/tracks/lapStatistics';
import {formatNumber, MISSING_VALUE_TEXT} from '../../i18n/format';

/** GPS at 1 Hz times a lap to a few tenths of a second, so a smaller fade may be noise. */
export const MIN_NOTABLE_FADE_PCT = 1;

function getFadeName(fadePct) {
  if (fadePct === null) {
    return 'unknown';
  }
  if (Math.abs(fadePct) < MIN_NOTABLE_FADE_PCT) {
    return 'steady';
  }
  return fadePct > 0 ? 'slower' : 'faster';
}

export function LapStats({ride, circuit, motos}) {
  const {t} = useTranslation('recordings');
  const earlierRides = useEarlierCircuitRides(ride, circuit);

  const {bestSec, meanSec, fadeSec, fadePct} = summarizeMotos(motos);
  const fadeName = getFadeName(fadePct);
  const earlierFadeSec = earlierRides.find(earlier => earlier.fadeSec !== null)?.fadeSec;
  const formatSeconds = seconds => ({seconds: formatNumber(Math.abs(seconds), 1)});
  const sentences = [
    t(`laps.fades.${fadeName}`, formatSeconds(fadeSec)),
    fadeSec !== null && earlierFadeSec > 0 && t('laps.earlierFade', formatSeconds(earlierFadeSec)),
    earlierRides.length > 0 &&
      earlierRides.every(earlier => bestSec < earlier.bestSec) &&
      t('laps.record'),
  ];
  const stats = [
    {label: t('laps.best'), value: formatLapTime(bestSec)},
    {label: t('laps.average'), value: formatLapTime(meanSec)},
    {
      label: t('laps.fade'),
      value: fadePct === null ? MISSING_VALUE_TEXT : `${formatNumber(fadePct, 1)}%`,
      color: fadeName === 'slower' ? 'warning' : 'text',
    },
  ];
  return (
    <>
      <HeroStats stats={stats} isSmall />
      <Text variant="caption" color="secondaryText">
        {sentences.filter(Boolean).join(' ')}
      </Text>
    </>
  );
}
