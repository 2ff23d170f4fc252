import { defineMessages } from '../wording.ts';

const inWords = (status: string): string => status.replace('_', ' ');

export const tasksMessages = defineMessages('tasks', {
  changedMeanwhile: 'Task changed by someone else',
  skippedTime: 'The clocks skip this time. Choose another.',
  managerEdits: 'Only a manager of its branch can edit a task.',
  managerReopens: 'Only a manager can reopen a task.',
  reporterFollows: 'You can follow this problem and add to it, but it is not assigned to you.',
  notOnTask: 'The person to replace is not on this task.',
  addTime: 'Add at least one time.',
  chooseStatus: 'Choose a status.',
  choosePriority: 'Choose a priority.',
  sendVersion: 'Send the version that you last read.',
  describeStep: 'Describe this step.',
  repeatedStepId: 'Give each step an id of its own.',
  enterTitle: 'Enter a title.',
  writeNote: 'Write a note.',
  notAnAssignee: 'Give a member’s id, or "none".',
  chooseTask: 'Choose a task.',
  nothingToChange: 'Say what to change.',
  chooseSomebodyElse: 'Choose somebody else.',
  cannotMove: ({ from, to }: { from: string; to: string }) =>
    `A task that is ${inWords(from)} cannot be marked ${inWords(to)}.`,
  finished: ({ status }: { status: string }) => `This task is ${status}.`,
  tooManyTimes: ({ count }: { count: number }) => `Use at most ${count} times a day.`,
  tooManyPeople: ({ count }: { count: number }) => `Choose at most ${count} people.`,
  tooManySteps: ({ count }: { count: number }) => `Use at most ${count} steps.`,
  tooManyTasks: ({ count }: { count: number }) => `Choose at most ${count} tasks at a time.`,
  describeProblem: 'Say what is wrong.',
  cancelReason: 'Say why you are cancelling it.',
  passReason: 'Say why it can be done without them.',
  stepsMissing: ({ count }: { count: number }) =>
    count === 1 ? 'A required step or photo is missing.' : `${count} steps lack a required tick or photo.`,
  chooseWindow: ({ count }: { count: number }) => `Choose a window of 1 to ${count} minutes.`,
  chooseWeeks: ({ count }: { count: number }) => `Choose from 1 to ${count} weeks.`,
  chooseMonthDay: 'Choose a day from 1 to 31.',
  chooseFrom: 'Choose whom to take off.',
});
