import { SIGN_IN_CODE } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/button';
import { TextField } from '../components/forms/text-field';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { Text } from '../components/text';
import type { ScreenProps } from '../core/routing/routes';
import { fonts } from '../core/theme';
import { ResendCode } from '../features/auth/resend-code';
import { useCodeEntry } from '../features/auth/use-code-entry';

export function EmailCodeScreen({ route }: ScreenProps<'EmailCode'>): ReactNode {
  const { email } = route.params;
  const entry = useCodeEntry(email);

  return (
    <Screen
      header={<Header title="Continue with email" />}
      footer={<Button label="Sign in" busy={entry.isChecking} onPress={entry.submit} />}
    >
      <Scroll>
        <Text variant="title">Check your inbox</Text>
        <Text tone="muted">
          We sent a {SIGN_IN_CODE.digits}-digit code to <Text>{email}</Text>. It works for{' '}
          {SIGN_IN_CODE.minutes} minutes.
        </Text>
        <TextField
          label="Code"
          value={entry.text}
          problem={entry.problem}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.code}
          onChangeText={entry.type}
          onSubmitEditing={entry.submit}
        />
        <ResendCode email={email} onSent={() => entry.type('')} />
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.semiBold, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
});
