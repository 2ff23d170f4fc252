import type { Module } from '../../platform/module.ts';
import { readSetupHome } from './home.ts';
import { settleWhatWasLeftRunning, settleAfterSwitchingOff } from './leftRunning.ts';
import { carryOutPlannedMoves } from './moves.ts';
import { peoplePersonalData } from './personalData.ts';
import { servePeople, longReads } from './routes.ts';

/** Members: who they are, where they belong, whom they may see, and their leaving. */
export const peopleModule: Module = {
  routes: servePeople,
  longReads,
  jobs: [settleWhatWasLeftRunning, carryOutPlannedMoves],
  mainTables: ['members'],
  home: async (reading) => ({ setup: await readSetupHome(reading) }),
  personalData: peoplePersonalData,
  afterSwitchingOff: settleAfterSwitchingOff,
};

export { readAccount } from './account.ts';
export { findCaller, identifyCaller, identity } from './caller.ts';
export {
  endEmployment,
  leftBefore,
  neverLeftBefore,
  readEmployments,
  recordEmployment,
} from './employment.ts';
export { afterMove, homeBranchOn, keepingFormerHomes, readHomeHistories } from './homeChanges.ts';
export { actingFor, deactivate } from './leaving.ts';
export { settleFormerMember } from './leftRunning.ts';
export { attachAccount, countSeats, enrol, requireFreeSeat } from './membership.ts';
export { listOpenBranchRows, requireOpenBranches } from './openBranches.ts';
export { addToBranch, listAwaitingBranch, placeOpenInvites, removeFromBranch } from './placement.ts';
export {
  findMemberOfUser,
  listMembersOfUser,
  listOverseers,
  listOwnerIds,
  listVisibleIds,
  readMember,
  readMemberInFull,
  readMembers,
  readMembersInFull,
  readVisibleMember,
} from './queries.ts';
export {
  byMemberId,
  countedBranch,
  inRange,
  madeInScope,
  ofOwnPeople,
  readPeople,
  readReportedPlaces,
  splitRange,
  sumOf,
} from './reportScope.ts';
export { listRoleChanges, recordRoleChange } from './roleChanges.ts';
export { insertMembers, updateMembers, type NewPerson, type PersonChange } from './staff.ts';
export {
  amongOwnBranches,
  atHomeIn,
  hasNoBranch,
  madeForBranch,
  notOfOwners,
  overseenBranch,
  personInBranch,
  visiblePerson,
} from './visibility.ts';
export { revokeCardsFor, revokeInvitesFor, revokeWaysInGivenBy } from './waysIn.ts';
