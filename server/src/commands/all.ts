import type { Command } from 'commander';
import { addBackup } from './backup.ts';
import { addDemo } from './demo.ts';
import { addLimits } from './limits.ts';
import { addMove } from './move.ts';
import { addOrganisations } from './organisations.ts';
import { addRestore } from './restore/command.ts';
import { addSeats } from './seats.ts';
import { addServe } from './serve.ts';
import { addSignInLink } from './signInLink.ts';

export function addCommands(program: Command, webDir: string): void {
  addServe(program, webDir);
  addDemo(program, webDir);
  addOrganisations(program);
  addSeats(program);
  addLimits(program);
  addSignInLink(program);
  addBackup(program);
  addRestore(program);
  addMove(program);
}
