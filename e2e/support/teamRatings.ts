import type { Answer, Team } from './Team';

/** One row per member. The columns are Budget overrun, Key person leaves and Supplier fails. */
const ANSWERS: Answer[][] = [
  [
    [4, 5],
    [5, 4],
    [1, 2],
  ],
  [
    [2, 3],
    [5, 4],
    [1, 2],
  ],
  [null, [5, 4], [1, 2]],
];

/** With the default answers, the risks score 12 (low consensus), 20 and 2. */
export async function submitForTeam(team: Team, answers = ANSWERS): Promise<void> {
  for (const [index, memberAnswers] of answers.entries()) {
    await team.submitAnswers(team.members[index]!, memberAnswers);
  }
}
