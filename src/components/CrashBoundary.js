import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyleHook, SPACING} from '../theme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

/**
 * The React error boundary of the app. Restarting mounts its children anew.
 * `onError(error, componentStack)` returns the report that the rider can pass to `onShare`.
 */
export class CrashBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error, {componentStack}) {
    this.report = this.props.onError(error, componentStack);
  }

  render() {
    return this.state.hasError ? (
      <CrashNotice
        onRestart={() => this.setState({hasError: false})}
        onShare={() => this.props.onShare(this.report)}
      />
    ) : (
      this.props.children
    );
  }
}

function CrashNotice({onRestart, onShare}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.action')} onPress={onRestart} />
        <Button variant="link" label={t('crash.share')} onPress={onShare} />
      </EmptyState>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xxl,
    backgroundColor: colors.background,
  },
}));
