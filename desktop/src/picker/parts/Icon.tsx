export const Icon = ({ path }: { path: string }) => (
  <svg viewBox="0 0 24 24" aria-hidden>
    <path d={path} />
  </svg>
);

interface IconButtonProps {
  icon: string;
  label: string;
  onClick: () => void;
  autoFocus?: boolean;
}

export const IconButton = ({ icon, label, ...button }: IconButtonProps) => (
  <button className="icon-button" aria-label={label} title={label} {...button}>
    <Icon path={icon} />
  </button>
);
