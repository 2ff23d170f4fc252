import type { ComponentType, ReactElement } from 'react';

/**
 * The places where a module lets the modules above it draw, each with what it hands them. The module that draws
 * a slot adds it here, in its `section.ts`.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The modules add to it.
export interface Slots {}

/** What one module draws in others' slots. Each part draws nothing while its own module is off. */
export type SlotFills = { [Name in keyof Slots]?: ComponentType<Slots[Name]> };

const registered = { first: [] as SlotFills[], later: [] as SlotFills[] };

/** For the shell, as each part of the app loads. */
export function fillSlots(part: keyof typeof registered, fills: SlotFills[]): void {
  registered[part] = fills;
}

export function Slot<Name extends keyof Slots>({
  name,
  props,
}: {
  name: Name;
  props: Slots[Name];
}): ReactElement {
  const parts = Object.values(registered)
    .flat()
    .map((fills): ComponentType<Slots[Name]> | undefined => fills[name]);
  return <>{parts.map((Part, index) => Part && <Part key={index} {...props} />)}</>;
}
