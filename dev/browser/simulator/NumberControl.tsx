import { type ChangeEvent, type ReactElement, useState } from 'react';

interface NumberControlProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}

export function NumberControl({ label, value, onChange }: NumberControlProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setTypedText(target.value);
    if (Number.isFinite(target.valueAsNumber)) {
      onChange(target.valueAsNumber);
    }
  }

  return (
    <label>
      {label}
      <input
        type="number"
        step="any"
        value={typedText ?? value}
        onChange={handleChange}
        onBlur={() => setTypedText(null)}
      />
    </label>
  );
}
