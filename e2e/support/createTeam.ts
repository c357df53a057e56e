import { readData, type Schemas } from './api';
import { createLibrary, getBuiltInLibrary, type TestRisk } from './libraries';
import { Team } from './Team';
import { createUser, type TestUser } from './users';

interface TeamOptions extends Partial<Schemas['ReviewInput']> {
  owner?: TestUser;
  /** Includes the owner. */
  memberCount?: number;
  /** The deck comes from `libraryId`, else `builtInKey`, else a new library of `risks`. */
  builtInKey?: Schemas['BuiltInKey'];
  risks?: TestRisk[];
}

/** By default, the weekly project review "Q3 Project" with three members and three risks. */
export async function createTeam(options: TeamOptions = {}): Promise<Team> {
  const { owner = await createUser(), memberCount = 3, builtInKey, risks, ...fields } = options;

  async function getLibrary(): Promise<Schemas['LibrarySummary']> {
    return builtInKey ? getBuiltInLibrary(owner, builtInKey) : createLibrary(owner, risks);
  }

  const body: Schemas['ReviewInput'] = {
    title: 'Q3 Project',
    type: 'project',
    cadence: 'weekly',
    ...fields,
    libraryId: fields.libraryId ?? (await getLibrary()).id,
  };
  const team = new Team(owner, await readData(owner.api.POST('/reviews', { body })));
  while (team.members.length < memberCount) {
    await team.addMember();
  }
  return team;
}
