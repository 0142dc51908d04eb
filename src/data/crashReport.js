import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'lastCrash';
const MAX_REPORT_LENGTH = 8000;

const storage = createAsyncStorage('roost-diagnostics');

/** Returns `{occurredAt, text}`. `text` has the error and its stacks, and no records. */
export function createCrashReport(error, {appVersion, componentStack}) {
  const occurredAt = new Date().toISOString();
  const sections = [`Roost ${appVersion}, ${occurredAt}`, error?.stack ?? error, componentStack];
  return {occurredAt, text: sections.join('\n').slice(0, MAX_REPORT_LENGTH)};
}

/** Replaces the stored report. It never rejects, since failing storage can be the crash's cause. */
export function storeCrashReport(report) {
  return storage.setItem(STORAGE_KEY, JSON.stringify(report)).catch(console.error);
}

/** Resolves to null if the app has never crashed. */
export async function loadCrashReport() {
  return JSON.parse(await storage.getItem(STORAGE_KEY));
}

/** Stores a fatal error thrown outside rendering, before React Native's handler ends the app. */
export function recordFatalErrors({appVersion}) {
  const {ErrorUtils} = globalThis;
  const handleByDefault = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    if (isFatal) {
      await storeCrashReport(createCrashReport(error, {appVersion}));
    }
    handleByDefault(error, isFatal);
  });
}
