import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

interface ReviewParams {
  reviewId: string;
}

interface RoundParams extends ReviewParams {
  roundId: string;
}

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };

  Home: undefined;
  /** `LibraryPicker` returns its choice as `libraryId`. */
  NewReview: { libraryId: string } | undefined;
  EditReview: ReviewParams;
  /** `isNewReview` is set when the review was created a moment ago. */
  Invite: ReviewParams & { isNewReview?: boolean };
  JoinReview: { code: string } | undefined;
  ReviewDetail: ReviewParams;
  ReviewRisks: ReviewParams;

  LibraryPicker: { selectedLibraryId: string | undefined };
  Libraries: undefined;
  BuiltInLibrary: { libraryId: string };
  /** Edits `libraryId`, starts from a copy of `sourceLibraryId`, or starts empty. */
  LibraryEditor: { libraryId?: string; sourceLibraryId?: string };
  /** Edits the risk `riskId` of the library draft, or adds one. */
  LibraryRiskEditor: { riskId?: string };
  ImportRisks: undefined;

  Deck: RoundParams;
  AddRisk: RoundParams;
  Summary: RoundParams;

  Results: RoundParams;
  Actions: ReviewParams;
  /** Edits `actionId`, or adds an action to `riskId`. */
  ActionEditor: ReviewParams & { riskId: string; riskTitle: string; actionId?: string };

  Settings: undefined;
  DisplayName: undefined;
  ScoresHelp: undefined;
  Privacy: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
