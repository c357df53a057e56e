// The defaults fit together: Alex Morgan owns "review-1", whose open "round-1" has three risks.

import type {
  Action,
  ErrorBody,
  ErrorCode,
  ImportPreview,
  Invitation,
  Library,
  Member,
  OwnResponse,
  OwnResponses,
  Results,
  Review,
  ReviewSummary,
  Risk,
  RiskResult,
  Round,
  User,
} from '../api/types';

const RISK_TITLES = ['Budget overrun', 'Key person leaves', 'Supplier fails'];

function defineFactory<Value>(getDefaults: () => Value) {
  return (overrides: Partial<Value> = {}): Value => ({ ...getDefaults(), ...overrides });
}

const getCurrentTime = () => new Date().toISOString();

export const createUser = defineFactory<User>(() => ({
  id: 'user-1',
  email: 'alex@example.com',
  displayName: 'Alex Morgan',
}));

export const createRisk = defineFactory<Risk>(() => ({
  id: 'risk-1',
  title: 'Budget overrun',
  description: 'Costs rise faster than planned.',
  category: 'Finance',
}));

/** Returns risks with the ids "risk-1", "risk-2" and so on. */
export function createDeck(riskCount = 3, overrides: Partial<Risk> = {}): Risk[] {
  return Array.from({ length: riskCount }, (_, index) => {
    const title = RISK_TITLES[index] ?? `Risk ${index + 1}`;
    return createRisk({ id: `risk-${index + 1}`, title, ...overrides });
  });
}

/** Also serves as a `LibrarySummary`. */
export const createLibrary = defineFactory<Library>(() => ({
  id: 'library-1',
  name: 'Our risks',
  builtIn: false,
  builtInKey: null,
  riskCount: 3,
  risks: createDeck(),
}));

export const createImportPreview = defineFactory<ImportPreview>(() => ({
  risks: [{ title: 'Budget overrun', description: '', category: '' }],
  warnings: [],
  sheets: ['Register'],
  columns: [{ index: 0, letter: 'A', header: 'Risk', sample: 'Budget overrun' }],
  rows: [{ index: 0, text: 'Risk' }],
  sheetIndex: 0,
  headerRowIndex: 0,
  titleColumnIndex: 0,
  descriptionColumnIndex: null,
  categoryColumnIndex: null,
}));

export const createRound = defineFactory<Round>(() => ({
  id: 'round-1',
  reviewId: 'review-1',
  number: 1,
  status: 'open',
  openedAt: getCurrentTime(),
  closedAt: null,
  reopenedAt: null,
  remindedAt: null,
  submittedCount: 0,
  memberCount: 1,
  riskCount: 3,
  unpublishedSubmissionCount: 0,
  submissionsUntilUpdate: null,
}));

/** Returns a colleague. */
export const createMember = defineFactory<Member>(() => ({
  id: 'member-2',
  displayName: 'Priya Nair',
  email: 'priya@example.com',
  role: 'participant',
  status: 'joined',
  isCurrentUser: false,
  isFacilitator: false,
  invitedAt: null,
  inviteEmailStatus: null,
}));

export const createCurrentMember = defineFactory<Member>(() =>
  createMember({ ...createUser(), id: 'member-1', role: 'owner', isCurrentUser: true }),
);

function createReviewFields() {
  return {
    id: 'review-1',
    title: 'Q3 Project',
    type: 'project',
    cadence: 'weekly',
    status: 'active',
    role: 'owner',
    isOwnerFacilitating: false,
    currentRound: createRound(),
    createdAt: getCurrentTime(),
  } as const;
}

export const createReviewSummary = defineFactory<ReviewSummary>(() => ({
  ...createReviewFields(),
  isSubmitted: false,
  extremeRiskCount: 0,
  assignedActionCount: 0,
}));

/** Give either `rounds` or `currentRound`; the other follows from it. */
export function createReview(overrides: Partial<Review> = {}): Review {
  const currentRound = overrides.currentRound ?? overrides.rounds?.at(-1) ?? createRound();
  return {
    ...createReviewFields(),
    description: '',
    libraryId: 'library-1',
    joinCode: 'K7M2QX',
    joinUrl: 'https://riskdeck.test/join/K7M2QX',
    currentRound,
    rounds: [currentRound],
    members: [createCurrentMember()],
    retiredRiskIds: [],
    lastSubmittedRoundId: null,
    ...overrides,
  };
}

export const createOwnResponse = defineFactory<OwnResponse>(() => ({
  riskId: 'risk-1',
  relevant: true,
  likelihood: 3,
  impact: 4,
  isSubmitted: false,
  isEditable: true,
}));

export const createOwnResponses = defineFactory<OwnResponses>(() => ({
  responses: [],
  isSubmitted: false,
  isEditable: true,
  hasUnsubmittedChanges: false,
}));

/** Returns `responses` as they are after Submit: submitted and locked. */
export function createSubmittedResponses(responses: OwnResponse[]): OwnResponses {
  const lock = { isSubmitted: true, isEditable: false };
  return createOwnResponses({
    ...lock,
    responses: responses.map((response) => ({ ...response, ...lock })),
  });
}

export const createRiskResult = defineFactory<RiskResult>(() => ({
  riskId: 'risk-1',
  title: 'Budget overrun',
  rank: 1,
  relevancePercent: 100,
  raterCount: 3,
  meanLikelihood: 3,
  meanImpact: 4,
  score: 12,
  previousScore: null,
  spread: 0,
  band: 'high',
  isLowConsensus: false,
  cell: { likelihood: 3, impact: 4 },
  distribution: { likelihood: [0, 0, 3, 0, 0], impact: [0, 0, 0, 3, 0] },
}));

export const createUnratedRiskResult = defineFactory<RiskResult>(() => ({
  riskId: 'risk-1',
  title: 'Budget overrun',
  rank: null,
  relevancePercent: null,
  raterCount: 0,
  meanLikelihood: null,
  meanImpact: null,
  score: null,
  previousScore: null,
  spread: null,
  band: null,
  isLowConsensus: null,
  cell: null,
  distribution: null,
}));

export const createResults = defineFactory<Results>(() => ({
  roundId: 'round-1',
  publishedSubmissionCount: 3,
  risks: [createRiskResult()],
}));

export const createAction = defineFactory<Action>(() => ({
  id: 'action-1',
  riskId: 'risk-1',
  riskTitle: 'Budget overrun',
  text: 'Agree a spending cap',
  assignee: null,
  dueDate: null,
  isCompleted: false,
  canEdit: true,
  createdAt: getCurrentTime(),
}));

export const createInvitation = defineFactory<Invitation>(() => ({
  id: 'invitation-1',
  reviewTitle: 'Board review',
  reviewType: 'board',
  inviterName: 'Priya Nair',
  invitedAt: getCurrentTime(),
}));

export function createErrorBody(
  errorCode: ErrorCode,
  detail: string,
  overrides: Partial<ErrorBody> = {},
): ErrorBody {
  return { errorCode, detail, field: null, existingRiskId: null, ...overrides };
}
