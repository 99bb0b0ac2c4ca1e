import { unwrap } from '@single-shift/api-client';
import type { Day, MinimumWage, TaxTable } from '@single-shift/rules';
import { useQuery } from '@tanstack/react-query';
import { api } from './api.ts';

export const useRates = () =>
  useQuery({ queryKey: ['rates'], queryFn: () => unwrap(api.GET('/staff/rates')) });

export const saveMinimumWage = (body: MinimumWage) =>
  unwrap(api.PUT('/staff/rates/minimum-wages', { body }));

export const removeMinimumWage = (path: MinimumWage) =>
  unwrap(
    api.DELETE('/staff/rates/minimum-wages/{prefecture}/{effectiveFrom}', { params: { path } }),
  );

export const saveTaxTable = (body: TaxTable) =>
  unwrap(api.PUT('/staff/rates/tax-tables', { body }));

export const removeTaxTable = (effectiveFrom: Day) =>
  unwrap(
    api.DELETE('/staff/rates/tax-tables/{effectiveFrom}', { params: { path: { effectiveFrom } } }),
  );
