import { accountRoutes } from '@gig/core/accounts/routes';
import type { Account, SignedIn } from '@gig/core/accounts/schemas';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useSession, type Session } from '../../stores/session';
import { clearCache, keepOnlyAnswersTo } from '../api/cache';
import { reportError } from '../device/crashReports';
import { onStoredElsewhere } from '../device/otherTabs';
import { deleteSavedFiles } from '../device/saveFile';
import { serverUrl } from '../device/serverUrl';
import { tokenVault } from '../device/tokenVault';
import { call, refusals } from '../api/http';
import { claimInvite, dropInvite } from './pendingInvite';
import { closeQueues, openQueues } from '../queue/writes';
import { noteSignOut, sendSignOuts } from './signOuts';
import { exchange } from '../api/transport';

const REMEMBERED_KEY = 'account';
type Remembered = Pick<Session, 'account' | 'chosenOrgId'>;

let latestRefresh = 0;

/** Drops the cached answers of anybody else, and of organisations that the person has lost access to. */
export function forgetOthersAnswers(): void {
  const { restored, token, account } = useSession.getState();
  const isUnknown = !restored || (token !== null && account === null);
  if (isUnknown) return;
  const active = account?.memberships.filter(({ member }) => member.status === 'active') ?? [];
  const askerIds = account ? [account.user.id, ...active.map(({ member }) => member.id)] : [];
  keepOnlyAnswersTo(askerIds).catch(reportError);
}

function remember(changes: Partial<Session>): void {
  useSession.setState(changes);
  const { account, chosenOrgId } = useSession.getState();
  openQueues(account);
  forgetOthersAnswers();
  // With storage full the app still works; it just cannot open offline next time.
  AsyncStorage.setItem(REMEMBERED_KEY, JSON.stringify({ account, chosenOrgId })).catch(() => undefined);
}

/** Reads roles, modules and memberships again. A failure shows in the retry banner, and what is known stays. */
export async function refreshAccount(): Promise<void> {
  const { token } = useSession.getState();
  if (!token) return;
  const thisRefresh = ++latestRefresh;
  const account = await call(accountRoutes.me, {}).catch(() => null);
  const session = useSession.getState();
  const isOvertaken = thisRefresh !== latestRefresh && session.account !== null;
  if (account && session.token === token && !isOvertaken) {
    remember({ account: replaceEqualDeep(session.account, account) });
  }
}

async function forgetPerson(): Promise<void> {
  deleteSavedFiles();
  await Promise.all([AsyncStorage.removeItem(REMEMBERED_KEY), clearCache()]);
}

export async function restoreSession(): Promise<void> {
  const [token, stored] = await Promise.all([tokenVault.read(), AsyncStorage.getItem(REMEMBERED_KEY)]);
  const remembered: Remembered = token && stored ? JSON.parse(stored) : { account: null, chosenOrgId: null };
  useSession.setState({ ...remembered, token, restored: true });
  openQueues(remembered.account);
  forgetOthersAnswers();
  void sendSignOuts();
  // The app may have been ended halfway through signing out.
  if (!token && stored) await forgetPerson();
  if (!remembered.account?.memberships.some(({ member }) => member.status === 'active'))
    await refreshAccount();
}

/** The token and the account arrive on screen together, so a link that waited for the sign-in can be followed. */
export async function beginSession({ token }: SignedIn): Promise<void> {
  const account = (await exchange(serverUrl, token, { route: accountRoutes.me })) as Account;
  // A mailed link can be opened while somebody else is signed in.
  if (useSession.getState().token) await signOut();
  await claimInvite(account.user.email);
  await tokenVault.save(token);
  remember({ token, account, chosenOrgId: null });
}

export function chooseOrganisation(chosenOrgId: string): void {
  remember({ chosenOrgId });
}

/** Moves into an organisation that was just joined or made. If the account cannot be read, Opening offers Retry. */
export async function enterOrganisation(chosenOrgId: string): Promise<void> {
  const { token } = useSession.getState();
  const account = await call(accountRoutes.me, {}).catch(() => null);
  latestRefresh += 1;
  if (useSession.getState().token === token) remember({ account, chosenOrgId });
}

/** Unsent writes stay on the device, and wait for their owner to sign in again. */
async function forgetSession(): Promise<void> {
  dropInvite();
  useSession.setState({ token: null, account: null, chosenOrgId: null });
  await Promise.all([tokenVault.clear(), forgetPerson(), closeQueues()]);
}

/** Works with no signal too: the device forgets the token at once, and tells the server as soon as it can. */
export async function signOut(): Promise<void> {
  const sessionId = useSession.getState().account?.sessionId;
  if (sessionId) await noteSignOut(sessionId).then(() => void sendSignOuts());
  else void call(accountRoutes.signOut, {}).catch(() => undefined);
  await forgetSession();
}

/** A browser's tabs share one sign-in, so each follows when another signs out or in. */
async function followOtherTab(): Promise<void> {
  const token = await tokenVault.read();
  if (token === useSession.getState().token) return;
  dropInvite();
  useSession.setState({ token, account: null, chosenOrgId: null });
  await Promise.all([clearCache(), closeQueues(), refreshAccount()]);
}

onStoredElsewhere(() => void followOtherTab());
refusals.on('unauthenticated', () => void forgetSession());
refusals.on('access_removed', () => void refreshAccount());
refusals.on('module_off', () => void refreshAccount());
