import type { ReactElement } from 'react';

interface ChoiceControlProps<Value extends string> {
  label: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function ChoiceControl<Value extends string>({
  label,
  labels,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactElement {
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="control-row">
        {(Object.keys(labels) as Value[]).map((option) => (
          <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
            {labels[option]}
          </button>
        ))}
      </div>
    </fieldset>
  );
}
