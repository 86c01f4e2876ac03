import { addPerson, nameProblem, renamePerson } from '../bill/people';
import type { Content, Person } from '../replay/model';

const MOST_OFFERED = 12;

/** The name of someone who was only counted. */
export const standInName = (index: number): string => `Person ${index + 1}`;

const isStandIn = ({ name }: Person) => /^Person \d+$/.test(name);

export const firstStandIn = ({ people }: Content): Person | undefined =>
  people.find(isStandIn);

/**
 * Adds the names in a text, which commas separate. They go first to people who
 * were only counted. `refused` holds those that could not be added.
 */
export function addNames(
  content: Content,
  text: string,
): { content: Content; refused: string[]; problem: string | null } {
  const refused: string[] = [];
  let problem: string | null = null;
  const names = text.split(/[,;\n、，]/).filter(name => name.trim());
  const added = names.reduce((bill, name) => {
    const id = firstStandIn(bill)?.id;
    const fault = nameProblem(bill, name, id);
    if (fault) {
      refused.push(name.trim());
      problem ??= fault;
      return bill;
    }
    return id ? renamePerson(bill, id, name) : addPerson(bill, name);
  }, content);
  return { content: added, refused, problem };
}

/** People of other Replays who could join this one, in the order of those Replays. */
export function namesUsedBefore(others: Content[], content: Content): string[] {
  const names = new Map<string, string>();
  for (const person of others.flatMap(({ people }) => people)) {
    const key = person.name.toLowerCase();
    if (!names.has(key) && !isStandIn(person)) {
      names.set(key, person.name);
    }
  }
  const id = firstStandIn(content)?.id;
  return [...names.values()]
    .filter(name => !nameProblem(content, name, id))
    .slice(0, MOST_OFFERED);
}
