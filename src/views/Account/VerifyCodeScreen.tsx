import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { AppText } from '../../components/Common/AppText';
import { Button } from '../../components/Common/Button';
import { CodeInput } from '../../components/Common/CodeInput';
import { ErrorText } from '../../components/Common/ErrorText';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { ScreenScrollView } from '../../components/Common/ScreenScrollView';
import { SIGN_IN_CODE_LENGTH } from '../../config/limits';
import { useNotices } from '../../hooks/notices';
import { useRequestSignInCode, useSignIn } from '../../hooks/session';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

/** Typed or pasted digits that do not fit after `previousCode` start a new code. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const startIndex = digits.length > SIGN_IN_CODE_LENGTH ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const signIn = useSignIn();
  const requestSignInCode = useRequestSignInCode();
  const { showNotice } = useNotices();
  const error = signIn.error ?? requestSignInCode.error;
  const canRetry = signIn.isError && !hasErrorCode(signIn.error, 'code_not_valid');

  function handleChangeText(text: string): void {
    const nextCode = parseCode(text, code);
    if (nextCode === code || signIn.isPending) return;
    setCode(nextCode);
    signIn.reset();
    requestSignInCode.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) signIn.mutate({ email, code: nextCode });
  }

  function resendCode(): void {
    setCode('');
    signIn.reset();
    requestSignInCode.mutate({ email }, { onSuccess: () => showNotice('We sent you a new code.') });
  }

  return (
    <Screen header={<ScreenHeader />}>
      <ScreenScrollView>
        <View style={styles.content}>
          <AppText role="heading" variant="title">
            Check your email
          </AppText>
          <View>
            <AppText color="secondaryText">
              Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to
            </AppText>
            <AppText variant="bodyStrong">{email}</AppText>
          </View>
          <CodeInput
            label="Sign-in code"
            length={SIGN_IN_CODE_LENGTH}
            value={code}
            hasError={signIn.isError}
            onChangeText={handleChangeText}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
          <ErrorText message={error ? getErrorMessage(error) : undefined} />
          {(signIn.isPending || canRetry) && (
            <Button
              label={canRetry ? 'Try again' : 'Signing in'}
              isLoading={signIn.isPending}
              onPress={() => signIn.mutate({ email, code })}
            />
          )}
          {!signIn.isPending && (
            <Button
              label="Resend code"
              icon="refresh-cw"
              variant="outline"
              isLoading={requestSignInCode.isPending}
              onPress={resendCode}
            />
          )}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.lg, paddingHorizontal: spacing.sm },
});
