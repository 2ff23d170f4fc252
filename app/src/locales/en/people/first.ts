export const people = {
  title: 'People',
  setup: {
    title: 'Get started',
    unplaced: 'People to put in a branch',
    modules: 'Choose your modules',
    modulesHelp: 'Switch off what your crew does not need.',
    branch: 'Add your first site',
    branchHelp: 'Check-ins are measured against its pin.',
    crew: 'Invite your crew',
    crewHelp: 'Each person joins with a code that you share.',
  },
} as const;
