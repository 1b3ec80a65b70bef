import type { ActionLook } from "@jackdaw/app/src/common/clips/appearance";
import { Card } from "@jackdaw/app/src/common/components/Card";
import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { useIsLow } from "@jackdaw/app/src/common/hooks/screenSize";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { Text, TouchableRipple } from "react-native-paper";
import { useStylesClipDetail } from "../styles/useStylesClipDetail";

export const ActionTile = ({
  label,
  icon,
  isDestructive,
  run,
}: ActionLook & { run: () => void }) => {
  const styles = useStylesClipDetail();
  const palette = usePalette();
  const isLow = useIsLow();
  const color = isDestructive ? palette.danger : palette.text;
  return (
    <Card style={[styles.tile, isLow && styles.lowTile]}>
      <TouchableRipple
        role="button"
        onPress={run}
        style={[styles.tileTarget, isLow && styles.lowTarget]}
      >
        <>
          <Glyph name={icon} color={color} />
          <Text variant="labelMedium" style={{ color }}>
            {label}
          </Text>
        </>
      </TouchableRipple>
    </Card>
  );
};
