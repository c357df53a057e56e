import type { components } from './schema';

type Schemas = components['schemas'];

export type Action = Schemas['ActionDetail'];
export type ActionInput = Schemas['ActionInput'];
export type ActionUpdate = Schemas['ActionUpdate'];
export type BuiltInKey = Schemas['BuiltInKey'];
export type Cadence = Schemas['Cadence'];
export type ErrorBody = Schemas['ErrorBody'];
export type ErrorCode = Schemas['ErrorCode'];
export type ImportPreview = Schemas['ImportPreview'];
export type ImportedRisk = Schemas['ImportedRisk'];
export type Invitation = Schemas['Invitation'];
export type Library = Schemas['LibraryDetail'];
export type LibraryInput = Schemas['LibraryInput'];
export type LibrarySummary = Schemas['LibrarySummary'];
export type Member = Schemas['Member'];
export type OwnResponse = Schemas['OwnResponse'];
export type OwnResponses = Schemas['OwnResponses'];
export type ResponseInput = Schemas['ResponseInput'];
export type Results = Schemas['Results'];
export type Review = Schemas['ReviewDetail'];
export type ReviewInput = Schemas['ReviewInput'];
export type ReviewStatus = Schemas['ReviewStatus'];
export type ReviewSummary = Schemas['ReviewSummary'];
export type ReviewType = Schemas['ReviewType'];
export type ReviewUpdate = Schemas['ReviewUpdate'];
export type Risk = Schemas['Risk'];
export type RiskBand = Schemas['RiskBand'];
export type RiskInput = Schemas['RiskInput'];
export type RiskResult = Schemas['RiskResult'];
export type RoundStatus = Schemas['RoundStatus'];
export type Round = Schemas['RoundSummary'];
export type ScoreHistoryEntry = Schemas['ScoreHistoryEntry'];
export type SignInInput = Schemas['SignInInput'];
export type SignInResult = Schemas['SignInResult'];
export type User = Schemas['User'];
export type UserUpdate = Schemas['UserUpdate'];

/** One member's answer to one risk. A missing rating is null. */
export type RiskResponse = Required<ResponseInput>;

/** Zero-based indexes into a sheet. The server suggests an omitted one; -1 means none. */
export type ImportLayout = Omit<Schemas['ImportInput'], 'file' | 'text'>;
