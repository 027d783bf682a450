import type { ReactElement, ReactNode } from 'react';
import { useObservable } from '@/shared/hooks/use-services';
import { OPTION_VALUES, type Options } from './options';
import type { Preview } from './preview';

export interface PanelProps {
  preview: Preview;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="panel-section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  values: readonly Value[];
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({ label, value, values, onChange }: SelectProps<Value>): ReactElement {
  return (
    <label className="panel-row">
      {label}
      <select
        className="control"
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {values.map((option) => (
          <option key={option} value={option}>
            {option.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)}
          </option>
        ))}
      </select>
    </label>
  );
}

/** A select for one of the URL parameters. */
export function OptionSelect({
  preview,
  name,
  label,
}: PanelProps & { name: keyof Options; label: string }): ReactElement {
  const options = useObservable(preview.options);
  return (
    <Select
      label={label}
      value={options[name]}
      values={OPTION_VALUES[name]}
      onChange={(value) => void preview.setOption(name, value)}
    />
  );
}

export function Action({ label, onClick }: { label: string; onClick: () => void }): ReactElement {
  return (
    <button type="button" className="control" onClick={() => onClick()}>
      {label}
    </button>
  );
}
