import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootStackParamList } from './types';
import { DisplayNameScreen } from '../views/Account/DisplayNameScreen';
import { PrivacyScreen } from '../views/Account/PrivacyScreen';
import { ScoresHelpScreen } from '../views/Account/ScoresHelpScreen';
import { SettingsScreen } from '../views/Account/SettingsScreen';
import { SignInScreen } from '../views/Account/SignInScreen';
import { VerifyCodeScreen } from '../views/Account/VerifyCodeScreen';
import { AddRiskScreen } from '../views/Assessment/AddRiskScreen';
import { DeckScreen } from '../views/Assessment/DeckScreen';
import { SummaryScreen } from '../views/Assessment/SummaryScreen';
import { BuiltInLibraryScreen } from '../views/Libraries/BuiltInLibraryScreen';
import { ImportRisksScreen } from '../views/Libraries/ImportRisksScreen';
import { LibrariesScreen } from '../views/Libraries/LibrariesScreen';
import { LibraryEditorScreen } from '../views/Libraries/LibraryEditorScreen';
import { LibraryPickerScreen } from '../views/Libraries/LibraryPickerScreen';
import { LibraryRiskEditorScreen } from '../views/Libraries/LibraryRiskEditorScreen';
import { ActionEditorScreen } from '../views/Results/ActionEditorScreen';
import { ActionsScreen } from '../views/Results/ActionsScreen';
import { ResultsScreen } from '../views/Results/ResultsScreen';
import { EditReviewScreen } from '../views/Reviews/EditReviewScreen';
import { HomeScreen } from '../views/Reviews/HomeScreen';
import { InviteScreen } from '../views/Reviews/InviteScreen';
import { JoinReviewScreen } from '../views/Reviews/JoinReviewScreen';
import { NewReviewScreen } from '../views/Reviews/NewReviewScreen';
import { ReviewDetailScreen } from '../views/Reviews/ReviewDetailScreen';
import { ReviewRisksScreen } from '../views/Reviews/ReviewRisksScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="NewReview" component={NewReviewScreen} />
          <Stack.Screen name="EditReview" component={EditReviewScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="JoinReview" component={JoinReviewScreen} />
          <Stack.Screen name="ReviewDetail" component={ReviewDetailScreen} />
          <Stack.Screen name="ReviewRisks" component={ReviewRisksScreen} />

          <Stack.Screen name="LibraryPicker" component={LibraryPickerScreen} />
          <Stack.Screen name="Libraries" component={LibrariesScreen} />
          <Stack.Screen name="BuiltInLibrary" component={BuiltInLibraryScreen} />
          <Stack.Screen name="LibraryEditor" component={LibraryEditorScreen} />
          <Stack.Screen name="LibraryRiskEditor" component={LibraryRiskEditorScreen} />
          <Stack.Screen name="ImportRisks" component={ImportRisksScreen} />

          {/* The iOS back gesture would compete with swiping a card to the right. */}
          <Stack.Screen name="Deck" component={DeckScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="AddRisk" component={AddRiskScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} />

          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen name="Actions" component={ActionsScreen} />
          <Stack.Screen name="ActionEditor" component={ActionEditorScreen} />

          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
          <Stack.Screen name="ScoresHelp" component={ScoresHelpScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
