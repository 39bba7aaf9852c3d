import { Button, Container, PasswordInput, Stack, TextInput, Title } from '@mantine/core';
import { useForm } from '@mantine/form';
import { saveTokens, useWrite } from './kit/api.ts';
import { say } from './kit/language.ts';

export function SignIn() {
  const form = useForm({ initialValues: { email: '', password: '' } });
  const logIn = useWrite('POST /auth/login', { onSuccess: saveTokens });
  return (
    <Container component="main" size={380} py={96}>
      <form onSubmit={form.onSubmit((body) => logIn.mutate({ body }))}>
        <Stack>
          <Title order={1} size="h2">
            {say('한정 운영 콘솔', 'Hanjeong console')}
          </Title>
          <TextInput
            required
            type="email"
            autoComplete="username"
            label={say('이메일', 'Email')}
            {...form.getInputProps('email')}
          />
          <PasswordInput
            required
            autoComplete="current-password"
            label={say('비밀번호', 'Password')}
            {...form.getInputProps('password')}
          />
          <Button type="submit" loading={logIn.isPending}>
            {say('로그인', 'Sign in')}
          </Button>
        </Stack>
      </form>
    </Container>
  );
}
