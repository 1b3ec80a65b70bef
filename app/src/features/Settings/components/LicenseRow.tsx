import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { Row } from "@jackdaw/app/src/common/components/Row";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { allowDoubleTap } from "@jackdaw/keyboard/src/ui/touch/DoubleTapGuard";
import { useState } from "react";
import { Text } from "react-native-paper";
import { useStylesSettings } from "../styles/useStylesSettings";

export const LicenseRow = ({
  title,
  text,
}: {
  title: string;
  text: string;
}) => {
  const styles = useStylesSettings();
  const { mutedText } = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        trailing={
          <Glyph
            name={isOpen ? "chevron-up" : "chevron-down"}
            color={mutedText}
          />
        }
      />
      {isOpen && (
        <Text
          {...allowDoubleTap}
          selectable
          variant="bodySmall"
          style={styles.license}
        >
          {text}
        </Text>
      )}
    </>
  );
};
