import { Chip, Group, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { SearchIcon } from 'lucide-react';

interface ChoiceProps<Value> {
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => unknown;
}

export const FilterChips = <Value extends string>({
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<Value>) => (
  <Group gap={6} role="radiogroup">
    {options.map((option) => (
      <Chip
        key={option}
        type="radio"
        variant={option === value ? 'filled' : 'outline'}
        checked={option === value}
        onChange={() => onChange(option)}
      >
        {labelOf(option)}
      </Chip>
    ))}
  </Group>
);

export function SearchBox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string | undefined;
  onChange: (text: string | undefined) => unknown;
}) {
  const search = useDebouncedCallback((text: string) => void onChange(text || undefined), 200);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      w={{ base: '100%', sm: 380 }}
      leftSection={<SearchIcon size={16} />}
      defaultValue={value}
      onChange={(event) => search(event.target.value)}
      onBlur={() => search.flush()}
    />
  );
}
