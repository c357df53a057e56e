import { readData, type Schemas } from './api';
import type { TestUser } from './users';

/** A risk, or only its title. */
export type TestRisk = Schemas['RiskInput'] | string;

const DEFAULT_RISKS: TestRisk[] = [
  {
    title: 'Budget overrun',
    description: 'Estimates prove too low, so the money runs out before the work is done.',
    category: 'Finance',
  },
  {
    title: 'Key person leaves',
    description: 'Only one person knows how it works, so progress stops when they go.',
    category: 'People',
  },
  {
    title: 'Supplier fails',
    description: 'A supplier goes out of business, and a replacement takes months to find.',
    category: 'Suppliers',
  },
];

export function toRiskInput(risk: TestRisk): Schemas['RiskInput'] {
  return typeof risk === 'string' ? { title: risk } : risk;
}

export function createLibrary(
  owner: TestUser,
  risks = DEFAULT_RISKS,
  name = 'Team risks',
): Promise<Schemas['LibraryDetail']> {
  return readData(owner.api.POST('/libraries', { body: { name, risks: risks.map(toRiskInput) } }));
}

export async function getBuiltInLibrary(
  user: TestUser,
  key: Schemas['BuiltInKey'],
): Promise<Schemas['LibrarySummary']> {
  const libraries = await readData(user.api.GET('/libraries'));
  return libraries.find(({ builtInKey }) => builtInKey === key)!;
}
