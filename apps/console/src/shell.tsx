import { holdsRole } from '@hanjeong/rules';
import { Alert, AppShell, Badge, Box, Button, Group, NavLink, Stack, Text, Title } from '@mantine/core';
import { Navigate, Route, NavLink as RouterLink, Routes } from 'react-router';
import { saveTokens, useRead, useWrite } from './kit/api.ts';
import { say, switchLanguage } from './kit/language.ts';
import { fulfilmentPages } from './fulfilment/index.ts';
import { ReadState } from './kit/read-state.tsx';
import { warehousePages } from './warehouse/index.ts';
import { catalogPages } from './catalog/index.ts';
import { releasesPages } from './releases/index.ts';
import { moderationPages } from './moderation/index.ts';
import { membersPages } from './members/index.ts';
import { systemPages } from './system/index.ts';

const SECTIONS = [
  { name: say('거래와 정산', 'Trading'), pages: fulfilmentPages },
  { name: say('창고', 'Warehouse'), pages: warehousePages },
  { name: say('상품과 발매', 'Catalog and releases'), pages: [...catalogPages, ...releasesPages] },
  { name: say('스타일', 'Style'), pages: moderationPages },
  { name: say('관리', 'Administration'), pages: [...membersPages, ...systemPages] },
];

export function Shell() {
  const { data: me, error } = useRead('GET /me', {});
  const mode = useRead('GET /site', {}).data?.mode;
  const leave = () => saveTokens(null);
  const logOut = useWrite('POST /auth/logout', { onSuccess: leave, onError: leave });
  const pages = SECTIONS.flatMap((section) => section.pages).filter(({ roles }) =>
    holdsRole(me?.roles ?? [], roles),
  );
  const menu = pages.filter(({ path }) => !path.includes(':'));
  return (
    <AppShell
      header={{ height: 56 }}
      navbar={{ width: 200, breakpoint: 0 }}
      padding="lg"
      style={{ wordBreak: 'keep-all' }}
    >
      <AppShell.Header>
        <Group h="100%" px="md">
          <Text fw={700} size="lg">
            {say('한정 운영 콘솔', 'Hanjeong console')}
          </Text>
          {mode && mode !== 'live' && (
            <Badge color="dark">{mode === 'demo' ? say('데모', 'Demo') : say('샌드박스', 'Sandbox')}</Badge>
          )}
          <Text ml="auto">{me?.nickname}</Text>
          <Button variant="default" onClick={switchLanguage}>
            {say('English', '한국어')}
          </Button>
          <Button variant="default" onClick={() => logOut.mutate({})}>
            {say('로그아웃', 'Sign out')}
          </Button>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="xs" style={{ overflowY: 'auto' }}>
        {SECTIONS.map((section) => {
          const links = section.pages.filter((page) => menu.includes(page));
          return (
            links.length > 0 && (
              <Box key={section.name} role="group" aria-label={section.name} mb="xs">
                <Text size="xs" fw={700} c="dimmed" px="sm" py={4}>
                  {section.name}
                </Text>
                {links.map(({ path, title }) => (
                  <NavLink
                    key={path}
                    component={RouterLink}
                    to={path}
                    label={title}
                    variant="filled"
                    py={3}
                    bdrs="sm"
                  />
                ))}
              </Box>
            )
          );
        })}
      </AppShell.Navbar>
      <AppShell.Main>
        <ReadState error={error} />
        {me && !menu[0] && (
          <Alert>{say('이 계정에는 운영 권한이 없습니다.', 'This account has no staff role.')}</Alert>
        )}
        {menu[0] && (
          <Routes>
            {pages.map(({ path, title, Component }) => (
              <Route
                key={path}
                path={path}
                element={
                  <Stack>
                    <Title order={1} size="h2">
                      {title}
                    </Title>
                    <Component />
                  </Stack>
                }
              />
            ))}
            <Route path="*" element={<Navigate to={menu[0].path} replace />} />
          </Routes>
        )}
      </AppShell.Main>
    </AppShell>
  );
}
