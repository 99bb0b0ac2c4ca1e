import { unwrap } from '@single-shift/api-client';
import { addDays, addMonths, type Day } from '@single-shift/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { serverAddress } from '../device/server-address';
import { api } from './api';

/** What holds the worker's time in a month. */
export const useMonthOfShifts = (month: Day) =>
  useQuery({
    queryKey: ['month-of-shifts', month],
    async queryFn() {
      const query = { dateFrom: month, dateTo: addDays(addMonths(month, 1), -1), limit: 100 };
      return (await unwrap(api.GET('/applications', { params: { query } }))).items;
    },
  });

export const useHasFeed = () =>
  useQuery({
    queryKey: ['calendar-feed'],
    queryFn: async () => (await unwrap(api.GET('/me/calendar-feed'))).isOn,
  });

export const useIssueFeed = () =>
  useMutation({
    mutationFn: async () => serverAddress + (await unwrap(api.PUT('/me/calendar-feed'))).path,
  });

export const useRevokeFeed = () =>
  useMutation({ mutationFn: () => unwrap(api.DELETE('/me/calendar-feed')) });
