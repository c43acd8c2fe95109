import type { ReactNode } from 'react';

export const Group = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);

interface FieldProps<T> {
  label: string;
  value: T;
  onChange(value: T): void;
}

export const Switch = ({ label, value, onChange }: FieldProps<boolean>) => (
  <label className="switch">
    <input
      type="checkbox"
      checked={value}
      onChange={event => onChange(event.target.checked)}
    />
    {label}
  </label>
);

export const Select = <T extends string>({
  label,
  value,
  onChange,
  options,
  titleOf = option => option,
}: FieldProps<T> & { options: readonly T[]; titleOf?(option: T): string }) => (
  <label className="field">
    <span>{label}</span>
    <select value={value} onChange={event => onChange(event.target.value as T)}>
      {options.map(option => (
        <option key={option} value={option}>
          {titleOf(option)}
        </option>
      ))}
    </select>
  </label>
);

export const keysOf = <T extends object>(record: T) =>
  Object.keys(record) as (keyof T)[];
