import { z } from 'zod';
import { requiredText } from './fields.ts';

export const REPORT_KINDS = ['harassment', 'injury'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const reportForm = z.object({ kind: z.enum(REPORT_KINDS), body: requiredText(4000) });
export type ReportInput = z.output<typeof reportForm>;
