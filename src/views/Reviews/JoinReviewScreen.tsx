import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { AppText } from '../../components/Common/AppText';
import { Button } from '../../components/Common/Button';
import { CodeInput } from '../../components/Common/CodeInput';
import { ErrorText } from '../../components/Common/ErrorText';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { ScreenScrollView } from '../../components/Common/ScreenScrollView';
import { parseJoinCodeInput } from '../../components/Reviews/joinCodes';
import { JOIN_CODE_LENGTH } from '../../config/limits';
import { useJoinReview } from '../../hooks/members';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

// Latin letters and digits, without suggestions, whatever the phone's language.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export function JoinReviewScreen({ navigation, route }: ScreenProps<'JoinReview'>): ReactElement {
  const joinReview = useJoinReview();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  // Each join link brings new params, also while this screen is open.
  const [appliedParams, setAppliedParams] = useState<typeof route.params>();
  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params);
    setCode(route.params.code);
    setError(undefined);
  }

  function handleChangeText(text: string): void {
    const nextCode = parseJoinCodeInput(text, code);
    setCode(nextCode ?? code);
    setError(nextCode === null ? 'We found no join code in that text.' : undefined);
  }

  function openReview(reviewId: string): void {
    // A join link can open this screen above those of another review, which must not stay below.
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'ReviewDetail', params: { reviewId } }],
    });
  }

  function submitCode(): void {
    if (joinReview.isPending) return;
    if (code.length < JOIN_CODE_LENGTH) {
      setError(`Enter all ${JOIN_CODE_LENGTH} characters of the code.`);
      return;
    }
    setError(undefined);
    joinReview.mutate(
      { code },
      {
        onSuccess: (review) => openReview(review.id),
        onError: (joinError) => setError(getErrorMessage(joinError)),
      },
    );
  }

  return (
    <Screen header={<ScreenHeader />}>
      <ScreenScrollView>
        <View style={styles.content}>
          <AppText role="heading" variant="title">
            Join with code
          </AppText>
          <AppText color="secondaryText">
            Enter the {JOIN_CODE_LENGTH}-character code from your invitation, or paste its link.
          </AppText>
          <CodeInput
            label="Join code"
            length={JOIN_CODE_LENGTH}
            value={code}
            hasError={error !== undefined}
            onChangeText={handleChangeText}
            keyboardType={KEYBOARD_TYPE}
            autoCapitalize="characters"
            autoComplete="off"
            autoFocus={!route.params}
            enterKeyHint="go"
            onSubmitEditing={submitCode}
          />
          <ErrorText message={error} />
          <Button label="Join" isLoading={joinReview.isPending} onPress={submitCode} />
          <AppText variant="secondary" color="secondaryText" align="center">
            Your name is never shown with your ratings.
          </AppText>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.lg, paddingHorizontal: spacing.sm },
});
