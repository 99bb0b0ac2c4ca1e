import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** They travel in an address, whose length is limited. */
const MOST_KEPT = 40;

/** What the coordinator has said that headers mean, kept since next week's sheet looks the same. */
export const useHeaderChoices = create(
  persist(() => ({ map: [] as string[] }), { name: 'office-import-headers' }),
);

export const chooseField = (header: string, field: string) =>
  useHeaderChoices.setState(({ map }) => ({
    map: [...map.filter((choice) => !choice.startsWith(`${header}=`)), `${header}=${field}`].slice(
      -MOST_KEPT,
    ),
  }));
