import { api } from '@hereabouts/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../components/button';
import { Header } from '../components/header';
import { Screen } from '../components/screen';
import { Scroll } from '../components/scroll';
import { Text } from '../components/text';
import { FormField } from '../components/text-field';
import { describeError } from '../core/failure';
import { call } from '../core/http';
import { goTo } from '../core/navigate';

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
