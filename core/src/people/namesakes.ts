import { compareText, orderOfName } from '../names.ts';

interface Named {
  id: string;
  displayName: string;
}

function groupsOf<Person>(people: readonly Person[], keyOf: (person: Person) => string): Person[][] {
  const groups = new Map<string, Person[]>();
  for (const person of people) {
    const key = keyOf(person);
    const group = groups.get(key);
    if (group) group.push(person);
    else groups.set(key, [person]);
  }
  return [...groups.values()];
}

/**
 * For each person who shares a name, the few facts that set them apart. `facts` are tried in turn, each only on those
 * whom the earlier ones leave alike. The last resort is their place in the order of joining, which is that of the ids.
 */
export function tellApart<Person extends Named>(
  people: readonly Person[],
  facts: readonly ((person: Person) => string)[],
  wordPlace: (place: number) => string,
): Map<string, string[]> {
  const told = new Map<string, string[]>();
  const tell = ({ id }: Person, fact: string): unknown =>
    fact && told.set(id, [...(told.get(id) ?? []), fact]);

  function split(alike: Person[], [fact, ...later]: typeof facts): void {
    if (alike.length < 2) return;
    if (!fact) {
      alike.sort((one, other) => compareText(one.id, other.id));
      return alike.forEach((person, index) => tell(person, wordPlace(index + 1)));
    }
    const groups = groupsOf(alike, fact);
    if (groups.length > 1) for (const person of alike) tell(person, fact(person));
    for (const group of groups) split(group, later);
  }

  for (const namesakes of groupsOf(people, ({ displayName }) => orderOfName(displayName)))
    split(namesakes, facts);
  return told;
}
