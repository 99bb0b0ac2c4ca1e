import { Select } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useState } from 'react';
import { useField } from './inputs.tsx';

export interface Option {
  value: string;
  label: string;
}

interface Props {
  name: string;
  initial?: Option;
  /** What the server found for the last search. */
  found: Option[];
  notFound: string;
  onSearch: (text: string | undefined) => void;
  onPick?: (value: string | undefined) => void;
}

/** Picks one of more records than a list could hold. */
export function SearchField({ name, initial, found, notFound, onSearch, onPick }: Props) {
  const { shared } = useField({ name });
  const [chosen, setChosen] = useState(initial);
  const search = useDebouncedCallback(
    (text: string) => onSearch(text && text !== chosen?.label ? text : undefined),
    150,
  );

  function choose(_value: string | null, option: Option | null): void {
    setChosen(option ?? undefined);
    shared.onChange(option?.value);
    onPick?.(option?.value);
  }

  return (
    <Select
      {...shared}
      searchable
      allowDeselect={false}
      value={chosen?.value ?? null}
      data={chosen ? [chosen, ...found.filter(({ value }) => value !== chosen.value)] : found}
      filter={({ options }) => options}
      nothingFoundMessage={notFound}
      onSearchChange={search}
      onChange={choose}
    />
  );
}
