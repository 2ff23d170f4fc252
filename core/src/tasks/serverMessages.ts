import { defineMessages } from '../wording.ts';

export const tasksServerMessages = defineMessages('tasks', {
  seriesStopped: 'This repeating task has been stopped.',
  notYourPeople: 'Choose among the active people of your branches.',
  notYourBranch: 'You can only give tasks to your own branches.',
  managerUnticks: 'This task is done, so only a manager can untick a required step.',
  stepGone: 'This step was taken off the checklist.',
  taskFull: ({ count }: { count: number }) => `A task can have at most ${count} people.`,
});
