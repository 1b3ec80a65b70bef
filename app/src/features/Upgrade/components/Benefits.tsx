import { Row } from "@jackdaw/app/src/common/components/Row";
import { Section } from "@jackdaw/app/src/common/components/Section";
import { MAX_FILE_BYTES, MEBIBYTE } from "@jackdaw/common/clips/limits";
import { FREE_CLIPS, FREE_PINS } from "@jackdaw/common/clips/tier";
import { t } from "@jackdaw/common/translations/translate";

const BENEFITS = [
  ["history", "history"],
  ["files", "image-multiple-outline"],
  ["pins", "pin-outline"],
  ["finds", "text-search"],
  ["summary", "creation-outline"],
] as const;

const LIMITS = {
  clipLimit: String(FREE_CLIPS),
  pinLimit: String(FREE_PINS),
  megabytes: String(MAX_FILE_BYTES / MEBIBYTE),
};

export const Benefits = () => (
  <Section>
    {BENEFITS.map(([benefit, icon]) => (
      <Row
        key={benefit}
        icon={icon}
        title={t(`upgrade.benefits.${benefit}.title`)}
        description={t(`upgrade.benefits.${benefit}.description`, LIMITS)}
      />
    ))}
  </Section>
);
