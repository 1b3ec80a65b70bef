import { useId, type ReactNode } from "react";
import { useStore } from "zustand";
import type { System, SystemState } from "../device/system";

interface GroupProps {
  title: string;
  children: ReactNode;
}

export const Group = ({ title, children }: GroupProps) => (
  <fieldset className="panel-group">
    <legend>{title}</legend>
    <div>{children}</div>
  </fieldset>
);

/** A line of text with buttons, or a value, at its end. */
export const Row = ({ title, children }: GroupProps) => (
  <div className="panel-row">
    <span>{title}</span>
    {children}
  </div>
);

interface ActionProps {
  label: string;
  onPress: () => unknown;
}

export const Action = ({ label, onPress }: ActionProps) => (
  <button onClick={() => onPress()}>{label}</button>
);

interface ValueProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export const Toggle = ({ label, value, onChange }: ValueProps<boolean>) => (
  <label className="panel-row">
    <span>{label}</span>
    <input
      type="checkbox"
      role="switch"
      checked={value}
      onChange={({ target }) => onChange(target.checked)}
    />
  </label>
);

export const Choice = <Value extends string>({
  label,
  value,
  options,
  onChange,
}: ValueProps<Value> & { options: Record<Value, string> }) => {
  const id = useId();
  return (
    <div className="panel-row">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {Object.entries<string>(options).map(([option, title]) => (
          <option key={option} value={option}>
            {title}
          </option>
        ))}
      </select>
    </div>
  );
};

interface SystemToggleProps {
  label: string;
  system: System;
  name: Exclude<keyof SystemState, "platform" | "model">;
}

export const SystemToggle = ({ label, system, name }: SystemToggleProps) => (
  <Toggle
    label={label}
    value={useStore(system, (state) => state[name])}
    onChange={(isOn) => system.setState({ [name]: isOn })}
  />
);
