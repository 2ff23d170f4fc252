import type * as Firebase from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

type SdkCall = (sdk: typeof Firebase, crashlytics: ReturnType<typeof Firebase.getCrashlytics>) => unknown;

const reported = new WeakSet<Error>();

/** Does nothing in a build with no Firebase files, and never lets a failure of reporting reach the app. */
async function withCrashlytics(work: SdkCall): Promise<void> {
  if (!Constants.expoConfig?.extra?.crashReports) return;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it needs the native side, which such a build lacks.
    const sdk = require('@react-native-firebase/crashlytics') as typeof Firebase;
    await work(sdk, sdk.getCrashlytics());
  } catch {
    // There is nowhere left to report this.
  }
}

/** The member id is all that a report says about the person. */
export function setCrashMember(memberId: string | undefined): void {
  void withCrashlytics((sdk, crashlytics) => sdk.setUserId(crashlytics, memberId ?? ''));
}

/** A line that goes with the next report. It must hold nothing that a person typed. */
export function logForCrashes(line: string): void {
  void withCrashlytics((sdk, crashlytics) => sdk.log(crashlytics, line));
}

/** An unexpected error that the app survived. Each is sent once, however often it is shown. */
export function reportError(error: unknown): void {
  if (!(error instanceof Error) || reported.has(error)) return;
  reported.add(error);
  void withCrashlytics((sdk, crashlytics) => sdk.recordError(crashlytics, error));
}

// The SDK takes over unhandled errors and rejections when it is first used.
logForCrashes('Started');
