import { space } from "@jackdaw/common/theme/metrics";
import { StyleSheet } from "react-native";
import { Label } from "./Label";

const styles = StyleSheet.create({
  remark: { paddingHorizontal: space(2), textAlign: "center" },
});

/** A quiet line at the end of a list, or in place of one. */
export const Remark = ({ children }: { children: string }) => (
  <Label variant="note" color="mutedText" style={styles.remark}>
    {children}
  </Label>
);
