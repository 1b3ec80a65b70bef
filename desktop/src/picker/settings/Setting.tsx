import type { ReactNode } from "react";

interface Words {
  title: string;
  detail: string;
}

export const Setting = ({
  title,
  detail,
  children,
}: Words & { children?: ReactNode }) => (
  <div className="setting" role="group" aria-label={title}>
    <div>
      <p>{title}</p>
      <small aria-live="polite">{detail}</small>
    </div>
    {children}
  </div>
);

interface SwitchProps extends Words {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const SwitchSetting = ({ isOn, onChange, ...words }: SwitchProps) => (
  <Setting {...words}>
    <button
      className="switch"
      role="switch"
      aria-label={words.title}
      aria-checked={isOn}
      onClick={() => onChange(!isOn)}
    />
  </Setting>
);
