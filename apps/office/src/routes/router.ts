import { APPLICATION_STATUSES, fields, type StaffRole, yearAndMonth } from '@single-shift/rules';
import { createRootRoute, createRoute, createRouter } from '@tanstack/react-router';
import { z } from 'zod';
import { preloadRoster } from '../data/attendance.ts';
import { NotFound, PageFailure } from '../features/shell/dead-ends.tsx';
import { Shell } from '../features/shell/shell.tsx';
import { lazy } from './lazy.ts';

// Filters live in the address, so that a view can be bookmarked. One that is mistyped is ignored.
const optional = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);
const textSearch = z.object({ q: optional(z.coerce.string()) });

const root = createRootRoute({ component: Shell, notFoundComponent: NotFound });
const getParentRoute = () => root;

const pages = [
  createRoute({
    getParentRoute,
    path: '/',
    component: lazy(() => import('../features/today/today-page.tsx'), 'TodayPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/postings',
    validateSearch: z.object({
      show: optional(z.enum(['upcoming', 'draft', 'closed', 'past'])),
      date: optional(fields.day),
    }),
    component: lazy(() => import('../features/postings/postings-page.tsx'), 'PostingsPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/postings/week',
    validateSearch: z.object({ date: optional(fields.day) }),
    component: lazy(() => import('../features/postings/week-page.tsx'), 'WeekPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/postings/import',
    staticData: { role: 'coordinator' },
    component: lazy(() => import('../features/import/import-page.tsx'), 'ImportPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/postings/$id/event',
    component: lazy(() => import('../features/postings/event-page.tsx'), 'EventPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/postings/new',
    validateSearch: z.object({ beside: optional(fields.id) }),
    staticData: { role: 'coordinator' },
    component: lazy(() => import('../features/postings/new-posting-page.tsx'), 'NewPostingPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/postings/$id',
    component: lazy(() => import('../features/postings/posting-page.tsx'), 'PostingPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/postings/$id/edit',
    staticData: { role: 'coordinator' },
    component: lazy(() => import('../features/postings/edit-posting-page.tsx'), 'EditPostingPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/applicants',
    validateSearch: z.object({ status: optional(z.enum(APPLICATION_STATUSES)) }),
    component: lazy(() => import('../features/applicants/applicants-page.tsx'), 'ApplicantsPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/attendance',
    validateSearch: z.object({ date: optional(fields.day) }),
    component: lazy(() => import('../features/attendance/attendance-page.tsx'), 'AttendancePage'),
  }),
  createRoute({
    getParentRoute,
    path: '/attendance/$id',
    validateSearch: z.object({ wholeEvent: optional(z.boolean()) }),
    loaderDeps: ({ search }) => search,
    loader: ({ params, deps }) => preloadRoster(params.id, deps.wholeEvent ?? false),
    component: lazy(() => import('../features/attendance/roster-page.tsx'), 'RosterPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/payouts',
    validateSearch: z.object({ show: optional(z.enum(['waiting', 'settled'])) }),
    component: lazy(() => import('../features/payouts/payouts-page.tsx'), 'PayoutsPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/identity',
    staticData: { role: 'coordinator' },
    component: lazy(() => import('../features/identity/queue-page.tsx'), 'QueuePage'),
  }),
  createRoute({
    getParentRoute,
    path: '/identity/$id',
    staticData: { role: 'coordinator' },
    component: lazy(() => import('../features/identity/review-page.tsx'), 'ReviewPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/workers',
    validateSearch: textSearch,
    component: lazy(() => import('../features/workers/workers-page.tsx'), 'WorkersPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/workers/$id',
    component: lazy(() => import('../features/workers/worker-page.tsx'), 'WorkerPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/venues',
    validateSearch: textSearch,
    component: lazy(() => import('../features/venues/venues-page.tsx'), 'VenuesPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/training',
    validateSearch: z.object({ show: optional(z.enum(['upcoming', 'past'])) }),
    component: lazy(() => import('../features/training/sessions-page.tsx'), 'SessionsPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/training/$id',
    component: lazy(() => import('../features/training/session-page.tsx'), 'SessionPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/points',
    component: lazy(() => import('../features/points/points-page.tsx'), 'PointsPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/promotions',
    component: lazy(() => import('../features/promotions/promotions-page.tsx'), 'PromotionsPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/compliance',
    component: lazy(() => import('../features/law/law-page.tsx'), 'LawPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/reports',
    staticData: { role: 'admin' },
    component: lazy(() => import('../features/reports/reports-page.tsx'), 'ReportsPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/month-end',
    staticData: { role: 'payroll' },
    validateSearch: z.object({ month: optional(yearAndMonth) }),
    component: lazy(() => import('../features/month-end/month-end-page.tsx'), 'MonthEndPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/dashboard',
    component: lazy(() => import('../features/dashboard/dashboard-page.tsx'), 'DashboardPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/mail',
    component: lazy(() => import('../features/mail/outbox-page.tsx'), 'OutboxPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/failed-jobs',
    staticData: { role: 'admin' },
    component: lazy(() => import('../features/failed-jobs/failed-jobs-page.tsx'), 'FailedJobsPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/staff',
    staticData: { role: 'admin' },
    component: lazy(() => import('../features/settings/staff-page.tsx'), 'StaffPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/account',
    component: lazy(() => import('../features/settings/account-page.tsx'), 'AccountPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/audit',
    staticData: { role: 'admin' },
    component: lazy(() => import('../features/settings/audit-page.tsx'), 'AuditPage'),
  }),
  createRoute({
    getParentRoute,
    path: '/settings',
    staticData: { role: 'admin' },
    component: lazy(() => import('../features/settings/agency-page.tsx'), 'AgencyPage'),
  }),
] as const;

export const router = createRouter({
  routeTree: root.addChildren(pages),
  basepath: import.meta.env.BASE_URL,
  defaultErrorComponent: PageFailure,
  defaultPreload: 'intent',
  scrollRestoration: true,
  // What was typed on one record's page must not carry over to the next.
  defaultRemountDeps: ({ params }) => params,
});

declare module '@tanstack/react-router' {
  interface Register {
    router: typeof router;
  }
  interface StaticDataRouteOption {
    /** Who may open the page, when not all staff may. */
    role?: StaffRole;
  }
}
