import { radius } from "@jackdaw/common/theme/metrics";
import { memo } from "react";
import { View } from "react-native";
import { makeStyles, usePalette } from "../theme/makeStyles";
import { Glyph, type GlyphName } from "./Glyph";

export const TILE_SIZE = 40;

interface IconTileProps {
  icon: GlyphName;
  size?: number;
}

export const IconTile = memo(({ icon, size = TILE_SIZE }: IconTileProps) => (
  <View style={[useStyles().tile, { width: size, height: size }]}>
    <Glyph name={icon} color={usePalette().onTint} size={size / 2} />
  </View>
));

const useStyles = makeStyles((palette) => ({
  tile: {
    alignItems: "center",
    backgroundColor: palette.tint,
    borderRadius: radius.tile,
    justifyContent: "center",
  },
}));
