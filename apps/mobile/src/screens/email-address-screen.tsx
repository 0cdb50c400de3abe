import { api } from '@hereabouts/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../components/button';
import { FormField } from '../components/forms/text-field';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { Text } from '../components/text';
import { goTo } from '../core/routing/navigate';
import { describeError } from '../core/server/failure';
import { call } from '../core/server/http';

export function EmailAddressScreen(): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(api.startEmailSignIn.body),
    defaultValues: { email: '' },
  });

  const sendCode = handleSubmit((body) =>
    call(api.startEmailSignIn, { body }).then(
      () => goTo('EmailCode', body),
      (error) => setError('email', { message: describeError(error) }),
    ),
  );

  return (
    <Screen
      header={<Header title="Continue with email" />}
      footer={<Button label="Send code" busy={formState.isSubmitting} onPress={sendCode} />}
    >
      <Scroll>
        <Text variant="title">What’s your email?</Text>
        <Text tone="muted">We’ll send you a code, so there’s no password to remember.</Text>
        <FormField
          control={control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          hint="Other members never see it."
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={sendCode}
        />
      </Scroll>
    </Screen>
  );
}
