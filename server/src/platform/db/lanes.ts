/** Resolves when the place that some work has left may be taken again. */
type Rest = () => Promise<unknown> | undefined;

interface Lane {
  running: number;
  waiting: (() => void)[];
}

/** A queue for each key, such as an organisation, so that no key has more than its share of something at once. */
export class Lanes {
  private readonly width: number;
  private readonly lanes = new Map<string, Lane>();

  constructor(width: number) {
    this.width = width;
  }

  /** The work may `leave` its place early. Its caller does not wait for the `rest`, and the next in the lane does. */
  async run<Result>(key: string, work: (leave: () => void) => Promise<Result>, rest?: Rest): Promise<Result> {
    const lane = this.lanes.get(key) ?? { running: 0, waiting: [] };
    this.lanes.set(key, lane);
    if (lane.running < this.width) lane.running += 1;
    else await new Promise<void>((resolve) => lane.waiting.push(resolve));

    const handOn = (): void => {
      const next = lane.waiting.shift();
      if (next) next();
      else if ((lane.running -= 1) === 0) this.lanes.delete(key);
    };
    let hasLeft = false;
    const leave = (): void => {
      if (hasLeft) return;
      hasLeft = true;
      const resting = rest?.();
      if (resting) void resting.then(handOn);
      else handOn();
    };
    try {
      return await work(leave);
    } finally {
      leave();
    }
  }
}
