import { AppShell, Burger, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Staff } from '@single-shift/api-client';
import { Outlet, useMatches } from '@tanstack/react-router';
import { useEffect, useState } from 'react';
import { StaffContext, useMay, useSession } from '../../data/session.ts';
import { useLanguage } from '../../i18n/language.ts';
import { QueryView } from '../../ui/query-view.tsx';
import { Forbidden } from './dead-ends.tsx';
import { Sidebar } from './sidebar.tsx';
import { SignIn } from './sign-in.tsx';

const MENU = { ja: 'メニュー', en: 'Menu' };

function PermittedPage() {
  const may = useMay();
  const role = useMatches().at(-1)?.staticData.role;
  return !role || may(role) ? <Outlet /> : <Forbidden />;
}

function Office({ staff, isLocked }: { staff: Staff; isLocked: boolean }) {
  const { t } = useLanguage();
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <StaffContext value={staff}>
      <AppShell
        inert={isLocked}
        withBorder={false}
        padding={{ base: 'sm', md: 'xl' }}
        header={{ height: { base: 52, md: 0 } }}
        navbar={{ width: 220, breakpoint: 'md', collapsed: { mobile: !isMenuOpen } }}
      >
        <AppShell.Header bg="var(--sidebar)" hiddenFrom="md">
          <Group h="100%" px="sm">
            <Burger color="white" opened={isMenuOpen} onClick={menu.toggle} aria-label={t(MENU)} />
            <Text fw={700} c="white">
              Single Shift
            </Text>
          </Group>
        </AppShell.Header>
        <AppShell.Navbar bg="var(--sidebar)" p="sm" style={{ overflowY: 'auto' }}>
          <Sidebar staff={staff} onNavigate={menu.close} />
        </AppShell.Navbar>
        <AppShell.Main bg="var(--ground)">
          <PermittedPage />
        </AppShell.Main>
      </AppShell>
    </StaffContext>
  );
}

export function Shell() {
  const { language } = useLanguage();
  const session = useSession();
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);

  // When a session expires, its page waits behind the sign-in form with all that was typed.
  const [lastStaff, setLastStaff] = useState<Staff>();
  if (session.data && session.data !== lastStaff) setLastStaff(session.data);

  const isSignedOut = session.data === null;
  if (session.data === undefined) return <QueryView query={session}>{() => null}</QueryView>;
  return (
    <>
      {lastStaff && <Office key={lastStaff.id} staff={lastStaff} isLocked={isSignedOut} />}
      {isSignedOut && <SignIn />}
    </>
  );
}
