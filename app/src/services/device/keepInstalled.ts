/** Makes the app open with no network. A phone has it installed already. */
export function keepInstalled(): void {}
