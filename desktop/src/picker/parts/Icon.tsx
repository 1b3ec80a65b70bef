export const Icon = ({ path }: { path: string }) => (
  <svg viewBox="0 0 24 24" aria-hidden>
    <path d={path} />
  </svg>
);

interface IconButtonProps {
  icon: string;
  label: string;
  onClick: () => void;
}

export const IconButton = ({ icon, label, onClick }: IconButtonProps) => (
  <button
    className="icon-button"
    aria-label={label}
    title={label}
    onClick={onClick}
  >
    <Icon path={icon} />
  </button>
);
