import { Group, Stack, Text } from '@mantine/core';
import type { Attention, Staff } from '@single-shift/api-client';
import { sumOf } from '@single-shift/rules';
import { type Bilingual, dotted, STAFF_ROLE_LABELS } from '@single-shift/words';
import { Link, type RegisteredRouter, useRouter } from '@tanstack/react-router';
import {
  BuildingIcon,
  ChartColumnIcon,
  CircleUserIcon,
  ClipboardListIcon,
  ClockIcon,
  CoinsIcon,
  GraduationCapIcon,
  HistoryIcon,
  IdCardIcon,
  KeyRoundIcon,
  LandmarkIcon,
  LayoutDashboardIcon,
  type LucideIcon,
  MailIcon,
  MegaphoneIcon,
  ScaleIcon,
  SettingsIcon,
  ShieldIcon,
  TriangleAlertIcon,
  UserCheckIcon,
  UsersIcon,
  WalletIcon,
} from 'lucide-react';
import { useAttention } from '../../data/agency.ts';
import { signOut, useMay } from '../../data/session.ts';
import { formatCount, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { Tag } from '../../ui/tag.tsx';
import { LanguageButton } from './language-button.tsx';
import classes from './sidebar.module.css';

const SIGN_OUT = { ja: 'ログアウト', en: 'Sign out' };

const ENTRIES: {
  to: keyof RegisteredRouter['routesByPath'];
  label: Bilingual;
  icon: LucideIcon;
  counts?: (keyof Attention)[];
}[] = [
  {
    to: '/',
    label: PAGES.today,
    icon: LayoutDashboardIcon,
    counts: ['dayNotices', 'toPhone', 'messages'],
  },
  { to: '/postings', label: PAGES.postings, icon: ClipboardListIcon },
  { to: '/applicants', label: PAGES.applicants, icon: UserCheckIcon, counts: ['waiting'] },
  {
    to: '/attendance',
    label: PAGES.attendance,
    icon: ClockIcon,
    counts: ['toApprove', 'disputes'],
  },
  { to: '/payouts', label: PAGES.payouts, icon: WalletIcon, counts: ['payouts'] },
  { to: '/month-end', label: PAGES.monthEnd, icon: LandmarkIcon },
  { to: '/dashboard', label: PAGES.dashboard, icon: ChartColumnIcon },
  { to: '/identity', label: PAGES.identity, icon: IdCardIcon, counts: ['identityChecks'] },
  { to: '/workers', label: PAGES.workers, icon: UsersIcon },
  { to: '/venues', label: PAGES.venues, icon: BuildingIcon },
  { to: '/training', label: PAGES.training, icon: GraduationCapIcon },
  { to: '/points', label: PAGES.points, icon: CoinsIcon, counts: ['exchanges'] },
  { to: '/promotions', label: PAGES.promotions, icon: MegaphoneIcon },
  { to: '/compliance', label: PAGES.law, icon: ScaleIcon, counts: ['overtaken'] },
  { to: '/reports', label: PAGES.reports, icon: ShieldIcon, counts: ['reports'] },
  { to: '/mail', label: PAGES.mail, icon: MailIcon },
  { to: '/failed-jobs', label: PAGES.failedJobs, icon: TriangleAlertIcon, counts: ['failedJobs'] },
  { to: '/staff', label: PAGES.staff, icon: KeyRoundIcon },
  { to: '/audit', label: PAGES.audit, icon: HistoryIcon },
  { to: '/settings', label: PAGES.settings, icon: SettingsIcon },
  { to: '/account', label: PAGES.account, icon: CircleUserIcon },
];

export function Sidebar({ staff, onNavigate }: { staff: Staff; onNavigate: () => void }) {
  const { t } = useLanguage();
  const may = useMay();
  const attention = useAttention().data;
  const { routesByPath } = useRouter();
  const entries = ENTRIES.filter(({ to }) => {
    const role = routesByPath[to].options.staticData?.role;
    return !role || may(role);
  });
  return (
    <Stack gap={2} flex="1 0 auto">
      <Text fz={20} fw={700} c="white" p="sm" visibleFrom="md">
        Single Shift
      </Text>
      {entries.map(({ to, label, icon: Icon, counts = [] }) => {
        const waiting = sumOf(counts, (count) => attention?.[count] ?? 0);
        return (
          <Link key={to} to={to} className={classes.link} onClick={onNavigate}>
            <Icon size={18} aria-hidden />
            {t(label)}
            <span className={classes.count}>
              {waiting > 0 && <Tag tone="notice">{formatCount(waiting)}</Tag>}
            </span>
          </Link>
        );
      })}
      <div className={classes.foot}>
        <Text size="xs" c="indigo.1" px="sm">
          {dotted(staff.name, t(STAFF_ROLE_LABELS[staff.role]))}
        </Text>
        <Group gap={0} justify="space-between">
          <LanguageButton c="white" variant="transparent" />
          <ActionButton variant="transparent" size="compact-sm" c="white" run={signOut}>
            {t(SIGN_OUT)}
          </ActionButton>
        </Group>
      </div>
    </Stack>
  );
}
