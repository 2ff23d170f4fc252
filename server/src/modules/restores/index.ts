import type { Module } from '../../platform/module.ts';
import { serveLostWrites } from './routes.ts';

/** Tells a phone which of its writes a restore has lost. */
export const restoresModule: Module = { routes: serveLostWrites };
