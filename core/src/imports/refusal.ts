import { Refusal } from '../errors.ts';
import type { Message } from '../wording.ts';
import { letterOf, type Findings, type Place } from './findings.ts';
import { importsMessages as say } from './messages.ts';
import { inRowOrder, type Understood } from './outcome.ts';

const FAULTS_LISTED = 20;
const FAULTS_IN_THE_MESSAGE = 5;

/** For a file that is not ready. Its `fields` are keyed `rows.5.D`, `file` and `answers.<id>`. */
export function toRefusal({ table }: Understood, findings: Findings): Refusal {
  const wordPlace = ({ row, column = -1 }: Place): Message => {
    const { letter = null, heading = '' } = table?.columns[column] ?? {};
    return say.place({ row, letter, heading });
  };
  const at = (place: Place | null | undefined, said: Message, ...more: Message[]): Message => ({
    reason: said.reason,
    message: [...(place ? [wordPlace(place)] : []), said, ...more].map(({ message }) => message).join(' '),
  });
  const problems = inRowOrder(findings)
    .slice(0, FAULTS_LISTED)
    .map(({ place, said }): [string, Message] => [
      place ? ['rows', place.row, letterOf(place)].filter(Boolean).join('.') : 'file',
      at(place, said),
    ]);
  const asked = [...findings.questions.values()]
    .filter(({ answer }) => answer === null)
    .slice(0, FAULTS_LISTED)
    .map(({ id, said, options, place, examples = [] }): [string, Message] => {
      const answers = options.map(({ value, message }) => `${value} = ${message}`);
      const shown =
        examples.length > 0 ? [say.examples({ rows: examples.map((row) => row.join(' | ')) })] : [];
      return [`answers.${id}`, at(place, said, ...shown, say.howToAnswer({ id, answers }))];
    });
  const faults = [...problems, ...asked];
  const [first = say.noRows, ...more] = faults.slice(0, FAULTS_IN_THE_MESSAGE).map(([, fault]) => fault);
  const code = findings.seatsShort > 0 && faults.length === 1 ? 'seat_limit' : 'invalid';
  return new Refusal(code, at(null, first, ...more), Object.fromEntries(faults));
}
