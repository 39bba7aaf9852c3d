import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import { colorsTuple, createTheme, MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { isSignedIn, queryClient } from './kit/api.ts';
import { language, say } from './kit/language.ts';
import { Shell } from './shell.tsx';
import { SignIn } from './sign-in.tsx';

// The library's own shades fall short of WCAG AA on white.
const theme = createTheme({
  primaryColor: 'green',
  components: { Modal: { defaultProps: { closeButtonProps: { 'aria-label': say('닫기', 'Close') } } } },
  colors: {
    green: colorsTuple('#2F7032'),
    red: colorsTuple('#C00A00'),
    blue: colorsTuple('#0A62AB'),
    orange: colorsTuple('#A64500'),
  },
});
const readableGreys = () => ({
  variables: {},
  dark: {},
  light: { '--mantine-color-dimmed': '#5F5F72', '--mantine-color-placeholder': '#6C6C80' },
});

document.documentElement.lang = language;
createRoot(document.getElementById('root') as HTMLElement).render(
  <MantineProvider theme={theme} cssVariablesResolver={readableGreys}>
    <Notifications />
    <QueryClientProvider client={queryClient}>
      <BrowserRouter basename="/console">{isSignedIn() ? <Shell /> : <SignIn />}</BrowserRouter>
    </QueryClientProvider>
  </MantineProvider>,
);
