import type { ReactElement } from "react";
import { useSnapshot } from "valtio";

import { device } from "../device";
import type { DeviceState } from "../deviceState";

type FieldOfType<Value> = {
  [Field in keyof DeviceState]: DeviceState[Field] extends Value ? Field : never;
}[keyof DeviceState];

interface DeviceCheckboxProps {
  label: string;
  field: FieldOfType<boolean>;
}

export function DeviceCheckbox({ label, field }: DeviceCheckboxProps): ReactElement {
  const isChecked = useSnapshot(device, { sync: true })[field];
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => Object.assign(device, { [field]: event.target.checked })}
      />
    </label>
  );
}

interface DeviceSelectProps {
  label: string;
  field: FieldOfType<string>;
  options: readonly string[];
}

export function DeviceSelect({ label, field, options }: DeviceSelectProps): ReactElement {
  const value = useSnapshot(device, { sync: true })[field];
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={(event) => Object.assign(device, { [field]: event.target.value })}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
