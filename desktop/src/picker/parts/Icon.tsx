import { markSvg } from "@jackdaw/common/theme/mark";
import { t } from "@jackdaw/common/translations/translate";

const MARK_URL = `data:image/svg+xml,${encodeURIComponent(markSvg)}`;

export const Mark = ({ size }: { size: number }) => (
  <img src={MARK_URL} alt={t("desktop.name")} width={size} height={size} />
);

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
  disabled?: boolean;
}

export const IconButton = ({ icon, label, ...button }: IconButtonProps) => (
  <button className="icon-button" aria-label={label} title={label} {...button}>
    <Icon path={icon} />
  </button>
);
