import { randomUUID } from 'node:crypto';

import { readData, type Schemas } from './api';
import { type TestRisk, toRiskInput } from './libraries';
import { createUser, getDisplayName, type TestUser } from './users';

/** `null` is "not relevant". `'unrated'` is relevant without a rating. */
export type Answer = [likelihood: number, impact: number] | null | 'unrated';

/** A review and its members, driven through the API. Methods act on the latest round. */
export class Team {
  /** In order of joining, the owner first. */
  readonly members: TestUser[];
  readonly joinCode: string;
  /** The options that `api` needs for a `/reviews/{review_id}` route. */
  readonly reviewOptions: { params: { path: { review_id: string } } };

  constructor(
    readonly owner: TestUser,
    /** As it was when it was created. */
    readonly review: Schemas['ReviewDetail'],
  ) {
    this.members = [owner];
    this.joinCode = String(review.joinCode);
    this.reviewOptions = { params: { path: { review_id: review.id } } };
  }

  get participant(): TestUser {
    return this.members[1]!;
  }

  getReview(): Promise<Schemas['ReviewDetail']> {
    return readData(this.owner.api.GET('/reviews/{review_id}', this.reviewOptions));
  }

  /** The options that `api` needs for a `/rounds/{round_id}` route. */
  async getRoundOptions(): Promise<{ params: { path: { round_id: string } } }> {
    const { currentRound } = await this.getReview();
    return { params: { path: { round_id: currentRound.id } } };
  }

  async getDeck(): Promise<Schemas['Risk'][]> {
    return readData(this.owner.api.GET('/rounds/{round_id}/risks', await this.getRoundOptions()));
  }

  async getRiskId(title: string): Promise<string> {
    const risk = (await this.getDeck()).find((candidate) => candidate.title === title);
    if (!risk) {
      throw new Error(`The deck has no risk with the title "${title}".`);
    }
    return risk.id;
  }

  async getMemberId(user: TestUser): Promise<string> {
    const member = (await this.getReview()).members.find(({ email }) => email === user.email);
    if (!member) {
      throw new Error(`The review has no member with the email ${user.email}.`);
    }
    return member.id;
  }

  async getResponses(user: TestUser): Promise<Schemas['OwnResponses']> {
    return readData(user.api.GET('/rounds/{round_id}/responses', await this.getRoundOptions()));
  }

  /** The user's responses on the server, by risk title. */
  async getAnswers(user: TestUser): Promise<Record<string, Answer>> {
    const { responses } = await this.getResponses(user);
    const titles = new Map((await this.getDeck()).map(({ id, title }) => [id, title]));
    return Object.fromEntries(
      responses.map((response) => [titles.get(response.riskId), toAnswer(response)]),
    );
  }

  /** Without `user`, creates the next one in the sequence of display names. */
  async addMember(user?: TestUser): Promise<TestUser> {
    const member = user ?? (await createUser(getDisplayName(this.members.length)));
    await member.api.POST('/reviews/join', { body: { code: this.joinCode } });
    this.members.push(member);
    return member;
  }

  async sendInvites(emails: string[]): Promise<void> {
    const options = { ...this.reviewOptions, body: { emails } };
    await this.owner.api.POST('/reviews/{review_id}/invites', options);
  }

  async leaveReview(user: TestUser): Promise<void> {
    await user.api.POST('/reviews/{review_id}/leave', this.reviewOptions);
  }

  /** Saves `answers` as drafts for the first cards of the deck. */
  async saveAnswers(user: TestUser, answers: Answer[]): Promise<void> {
    const deck = await this.getDeck();
    const responses = answers.map((answer, index) => buildResponse(deck[index]!.id, answer));
    const options = { ...(await this.getRoundOptions()), body: { responses } };
    await user.api.PUT('/rounds/{round_id}/responses', options);
  }

  /** Like the app, records the cards after `answers` as not relevant. */
  async submitAnswers(user: TestUser, answers: Answer[]): Promise<void> {
    const allAnswers = (await this.getDeck()).map((_risk, index) => answers[index] ?? null);
    await this.saveAnswers(user, allAnswers);
    await user.api.POST('/rounds/{round_id}/submit', await this.getRoundOptions());
  }

  async addRisk(user: TestUser, risk: TestRisk): Promise<Schemas['Risk']> {
    const body = { id: randomUUID(), ...toRiskInput(risk) };
    const options = { ...(await this.getRoundOptions()), body };
    return readData(user.api.POST('/rounds/{round_id}/risks', options));
  }

  async retireRisk(title: string): Promise<void> {
    const path = { review_id: this.review.id, risk_id: await this.getRiskId(title) };
    await this.owner.api.POST('/reviews/{review_id}/risks/{risk_id}/retire', { params: { path } });
  }

  async addAction(
    riskTitle: string,
    action: Omit<Schemas['ActionInput'], 'riskId'>,
  ): Promise<Schemas['ActionDetail']> {
    const body = { riskId: await this.getRiskId(riskTitle), ...action };
    const options = { ...this.reviewOptions, body };
    return readData(this.owner.api.POST('/reviews/{review_id}/actions', options));
  }

  async closeRound(): Promise<void> {
    await this.owner.api.POST('/rounds/{round_id}/close', await this.getRoundOptions());
  }

  async reopenRound(): Promise<void> {
    await this.owner.api.POST('/rounds/{round_id}/reopen', await this.getRoundOptions());
  }

  /** The current round must be closed. */
  async startNextRound(): Promise<void> {
    await this.owner.api.POST('/reviews/{review_id}/rounds', this.reviewOptions);
  }

  async updateReview(body: Schemas['ReviewUpdate']): Promise<void> {
    await this.owner.api.PATCH('/reviews/{review_id}', { ...this.reviewOptions, body });
  }

  async archiveReview(): Promise<void> {
    await this.owner.api.POST('/reviews/{review_id}/archive', this.reviewOptions);
  }
}

function buildResponse(riskId: string, answer: Answer): Schemas['ResponseInput'] {
  const [likelihood, impact] = Array.isArray(answer) ? answer : [];
  return { riskId, relevant: answer !== null, likelihood, impact };
}

function toAnswer({ relevant, likelihood, impact }: Schemas['OwnResponse']): Answer {
  if (!relevant) return null;
  return likelihood && impact ? [likelihood, impact] : 'unrated';
}
