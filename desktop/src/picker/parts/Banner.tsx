import { Icon } from "./Icon";

export interface BannerProps {
  icon: string;
  text: string;
  action?: { label: string; run: () => void } | false;
}

export const Banner = ({ icon, text, action }: BannerProps) => (
  <div className="banner" role="status">
    <Icon path={icon} />
    <p>{text}</p>
    {action && <button onClick={action.run}>{action.label}</button>}
  </div>
);
