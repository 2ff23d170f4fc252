import { foundCompany } from './company.ts';

/** A branch with a manager and two guards, and a way to give the first a repeating task. */
export async function guardedSite(server, options) {
  const company = await foundCompany(server, { seats: 20, ...options });
  const branch = await company.addBranch();
  const manager = await company.hire('manager', { branch });
  const wes = await company.hire('worker', { branch });
  const ana = await company.hire('worker', { branch });
  const work = { title: 'Walk the fence', branchId: branch.id, assigneeIds: [wes.id] };
  const repeat = (fields) => manager.post('task-series', { ...work, ...fields });
  const assign = (fields) => manager.post('tasks', { ...work, ...fields });
  return { company, owner: company.owner, branch, manager, wes, ana, repeat, assign };
}

/** Every task that the person sees, by due time. */
export async function roundsOf(person) {
  const { items } = await person.get('tasks?limit=100');
  return items.sort((a, b) => a.dueAt.localeCompare(b.dueAt));
}

/** Each as "06-12 22:00 open", in UTC. */
export async function roundLines(person) {
  return (await roundsOf(person)).map(
    ({ dueAt, status }) => `${dueAt.slice(5, 16).replace('T', ' ')} ${status}`,
  );
}

/** Takes the task through each status in turn. */
export async function moveThrough(person, task, ...statuses) {
  let latest = task;
  for (const status of statuses)
    latest = await person.patch(`tasks/${task.id}`, { version: latest.version, status });
  return latest;
}

/** The kinds of the notices under somebody's bell, in alphabetical order. */
export async function bellOf(person) {
  return (await person.get('notices?limit=100')).items.map(({ kind }) => kind).sort();
}
