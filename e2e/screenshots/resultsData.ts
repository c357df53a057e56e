import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { createTeam, type Answer, type Team } from '../support';

export const TOP_RISK_TITLE = 'A key person leaves before delivery';
export const DISPUTED_RISK_TITLE = 'A supplier delivers late or poorly';

/** Thirty risks whose title, description and category have the greatest allowed length. */
export const LONG_RISKS = Array.from({ length: 30 }, (_, index) => ({
  title: `Subsidiary ${index + 10} cannot demonstrate compliance with cross-border data protection standards before the regulator’s deadline`,
  description: 'Records are incomplete, so an audit would take months to answer. '
    .repeat(8)
    .slice(0, 500),
  category: 'International regulatory compliance and corporate governance',
}));

/** The team's typical rating of some risks of the Projects library, by deck index. */
const TYPICAL_RATINGS: Record<number, [likelihood: number, impact: number]> = {
  0: [4.3, 3.2],
  1: [2.1, 3.4],
  4: [3.9, 1.9],
  9: [3.1, 3.1],
  10: [2.3, 4.7],
  13: [4.4, 4.7],
  14: [3.2, 3],
  16: [2.7, 2.1],
  19: [1.8, 1.4],
  21: [3.5, 4.1],
  26: [3.1, 2.9],
  27: [1.3, 2.7],
};
const DISPUTED_RISK_INDEX = 21;

function roundRating(value: number): number {
  return Math.min(5, Math.max(1, Math.round(value)));
}

function getAnswer(riskIndex: number, memberIndex: number, roundsAgo: number): Answer {
  const rating = TYPICAL_RATINGS[riskIndex];
  if (!rating) return riskIndex === 8 && memberIndex === 1 ? [2, 5] : null;
  const isNewRisk = riskIndex === DISPUTED_RISK_INDEX && roundsAgo > 0;
  if (isNewRisk || (memberIndex * 5 + riskIndex) % 11 === 7) return null;

  const disagreement = riskIndex === DISPUTED_RISK_INDEX ? 0.45 : 0.2;
  const personalBias = (((memberIndex * 4 + riskIndex) % 9) - 4) * disagreement;
  const trend = roundsAgo * (riskIndex % 2 ? -0.7 : 0.4);
  return [roundRating(rating[0] + personalBias + trend), roundRating(rating[1] + personalBias)];
}

/** Submits for the first `memberCount` members. `roundsAgo` shifts the ratings to form a trend. */
export async function submitRatings(team: Team, memberCount: number, roundsAgo = 0): Promise<void> {
  for (const [memberIndex, member] of team.members.slice(0, memberCount).entries()) {
    const answers = Array.from({ length: 30 }, (_, index) =>
      getAnswer(index, memberIndex, roundsAgo),
    );
    await team.submitAnswers(member, answers);
  }
}

/** Nine members, with two closed rounds and an open one that has no submissions. */
export async function createTeamInThirdRound(): Promise<Team> {
  const team = await createTeam({ memberCount: 9, builtInKey: 'projects' });
  for (const roundsAgo of [2, 1]) {
    await submitRatings(team, 9, roundsAgo);
    await team.closeRound();
    await team.startNextRound();
  }
  return team;
}

export async function addActions(team: Team): Promise<void> {
  async function addAction(
    riskTitle: string,
    text: string,
    memberIndex: number,
    dayOffset: number,
  ) {
    const assigneeId = await team.getMemberId(team.members[memberIndex]!);
    const dueDate = format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
    return team.addAction(riskTitle, { text, assigneeId, dueDate });
  }

  await addAction(DISPUTED_RISK_TITLE, 'Line up a second supplier', 0, -3);
  await addAction(TOP_RISK_TITLE, 'Pair on the billing system', 1, 14);
  await team.addAction('Costs overrun the budget', { text: 'Agree a spending cap' });
  const { id } = await addAction(TOP_RISK_TITLE, 'Write the release runbook', 2, -1);
  await team.owner.api.PATCH('/actions/{action_id}', {
    params: { path: { action_id: id } },
    body: { isCompleted: true },
  });
}
