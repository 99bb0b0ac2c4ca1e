declare module '../../platform/db/tables.ts' {
  interface Tables {
    calendarFeeds: { workerId: string; tokenHash: string };
  }
}
