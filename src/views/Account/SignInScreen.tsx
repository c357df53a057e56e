import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { getErrorMessage } from '../../api/errors';
import { AppText } from '../../components/Common/AppText';
import { Button } from '../../components/Common/Button';
import { FormTextField } from '../../components/Common/FormTextField';
import { GradientFill } from '../../components/Common/GradientFill';
import { Logo, Wordmark } from '../../components/Common/Logo';
import { ScreenScrollView } from '../../components/Common/ScreenScrollView';
import { useRequestSignInCode } from '../../hooks/session';
import type { ScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../theme';
import { isEmailAddress } from '../../utils/formSchemas';

const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .refine(isEmailAddress, 'Enter your email address, such as name@company.com.'),
});

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const insets = useSafeAreaInsets();
  const requestSignInCode = useRequestSignInCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(({ email }) =>
    requestSignInCode.mutate(
      { email },
      {
        onSuccess: () => navigation.navigate('VerifyCode', { email }),
        onError: (error) => setError('email', { message: getErrorMessage(error) }),
      },
    ),
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <GradientFill
        startColor={colors.panel}
        endColor={colors.screen}
        endPoint={{ x: 0, y: 0.6 }}
      />
      <ScreenScrollView>
        <View style={styles.brand}>
          <Logo size={120} />
          <Wordmark fontSize={26} />
          <AppText color="secondaryText" align="center">
            Find your team’s top risks in minutes
          </AppText>
        </View>
        <View style={styles.form}>
          <FormTextField
            control={control}
            name="email"
            label="Email"
            placeholder="name@company.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
          <Button
            label="Send me a code"
            isLoading={requestSignInCode.isPending}
            onPress={submitForm}
          />
          <AppText variant="secondary" color="secondaryText" align="center">
            No password. Free for teams.
          </AppText>
        </View>
      </ScreenScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingBottom: spacing.xl,
  },
  form: { flexGrow: 2, gap: spacing.lg, paddingHorizontal: spacing.lg },
});
