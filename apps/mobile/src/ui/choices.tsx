import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import { Row } from './layout';

export interface ChoicesProps<Value> extends FieldProps {
  options: readonly Value[];
  labelOf: (option: Value) => string;
}

export function OneOf<Value>({
  options,
  labelOf,
  value,
  onChange,
  ...field
}: ChoicesProps<Value> & { value: Value | undefined; onChange: (value: Value) => void }) {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            label={labelOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function AnyOf<Value extends string>({
  options,
  labelOf,
  values,
  onChange,
  ...field
}: ChoicesProps<Value> & { values: string[]; onChange: (values: string[]) => void }) {
  const toggle = (option: Value) =>
    onChange(
      values.includes(option) ? values.filter((value) => value !== option) : [...values, option],
    );
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={labelOf(option)}
            selected={values.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </Row>
    </Field>
  );
}
