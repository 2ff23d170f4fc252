export const MAX_ADDRESS_LENGTH = 254;

const APOSTROPHES = /[‘’‛ʼ′`]| \u0301/g;
const CLOSING = /[\s'"“”„«»>).,;]+$/;

/** An address without what it was pasted in, and with the apostrophe that mail uses for a phone's curly one. */
export function plainAddress(typed: string): string {
  if (typed.length > MAX_ADDRESS_LENGTH) return typed;
  const straight = typed.replace(APOSTROPHES, "'");
  const closing = CLOSING.exec(straight)?.[0] ?? '';
  // An address may begin with an apostrophe, so that is a quote only if another one closes it.
  const opening = closing.includes("'") ? /^[\s'‚"“”„«»<(]+/ : /^[\s"“”„«»<(]+/;
  return straight
    .slice(0, straight.length - closing.length)
    .replace(opening, '')
    .replace(/^mailto:/, '');
}
