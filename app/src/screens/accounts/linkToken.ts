import Constants from 'expo-constants';
import { getLinkingURL, openURL } from 'expo-linking';

/** Read at the press, as a newer link may have been opened over this screen. */
export function readToken(): string {
  return /#token=([\w-]+)/.exec(getLinkingURL() ?? '')?.[1] ?? '';
}

/** Passes the token on from a browser to this path of the phone app. */
export function openInApp(path: string): void {
  void openURL(`${String(Constants.expoConfig?.scheme)}://${path}#token=${readToken()}`);
}
