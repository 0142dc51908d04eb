import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Banner} from '../Banner';
import {formatAdviceSentence, getHeadlineColor} from './adviceText';

/** Repeats Today's sentence above a ride's plan. The props are the result of useRestAdvice. */
export function RestWarning({advice, slot}) {
  return (
    <Banner
      icon={TriangleAlert}
      color={getHeadlineColor(advice)}
      message={formatAdviceSentence(advice, slot)}
    />
  );
}
