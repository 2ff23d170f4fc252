import { laneOf, type Lock } from './engine.ts';

type Kind = 'punches' | 'others';

function kindOf(lock: Lock): Kind {
  return 'orgId' in lock && lock.memberId ? 'punches' : 'others';
}

/**
 * Which of the waiting writes SQLite's one writer takes next. Punches and other writes take turns and share no commit,
 * and whoever has just made a commit long lets the others go first. So a punch waits for one long commit at most.
 */
export class CommitOrder<Write extends { lock: Lock }> {
  private waiting: Write[] = [];
  private lastKind: Kind = 'others';
  private slowLane: string | undefined;

  get isEmpty(): boolean {
    return this.waiting.length === 0;
  }

  add(write: Write): void {
    this.waiting.push(write);
  }

  takeCommit(): Write[] {
    const passing = this.waiting.filter(({ lock }) => laneOf(lock) !== this.slowLane);
    const due = passing.length > 0 ? passing : this.waiting;
    const ofOtherKind = due.filter(({ lock }) => kindOf(lock) !== this.lastKind);
    if (ofOtherKind.length > 0) this.lastKind = this.lastKind === 'punches' ? 'others' : 'punches';
    const taken = new Set(ofOtherKind.length > 0 ? ofOtherKind : due);
    this.waiting = this.waiting.filter((write) => !taken.has(write));
    this.slowLane = undefined;
    return [...taken];
  }

  /** The commit was long enough after `last`. What is `left` keeps its place. */
  cutShort(last: Write, left: Write[]): void {
    this.slowLane = laneOf(last.lock);
    this.waiting.unshift(...left);
  }
}
