// The entry of a reading thread.
import { modules } from './modules/list.ts';
import { openThread } from './platform/longReads/inThread.ts';

export default await openThread(modules);
