import { foundCompany } from './fixtures.ts';

export const NOW = '2026-06-12T08:00:00Z';
export const CONFLICT = 'Task changed by someone else';
export const card = (scope, title) => scope.getByTestId(`task:${title}`).filter({ visible: true });
export const dialog = (page, name) => page.getByRole('dialog', { name, exact: true });
export const checkbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });

export async function crew(server) {
  server.setClock(NOW);
  const company = await foundCompany(server);
  const branch = await company.addBranch();
  const manager = await company.hire('manager', { branch });
  const wes = await company.hire('worker', { branch });
  const ana = await company.hire('worker', { branch, name: 'Ana Silva' });
  const assign = (title, fields) =>
    manager.post('tasks', { title, branchId: branch.id, assigneeIds: [wes.id], ...fields });
  return { owner: company.owner, branch, manager, wes, ana, assign };
}
