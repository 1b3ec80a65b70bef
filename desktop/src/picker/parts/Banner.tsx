import { Icon } from "./Icon";

export interface BannerProps {
  icon: string;
  text: string;
  action?: { label: string; run: () => void } | false;
  /** Its text keeps changing, and a screen reader must not read out each change. */
  isProgress?: boolean;
}

export const Banner = ({ icon, text, action, isProgress }: BannerProps) => (
  <div
    className="banner"
    role="status"
    aria-live={isProgress ? "off" : "polite"}
  >
    <Icon path={icon} />
    <p>{text}</p>
    {action && <button onClick={action.run}>{action.label}</button>}
  </div>
);
