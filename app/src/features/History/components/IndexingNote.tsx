import { useServices } from "@jackdaw/app/src/common/services/context";
import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { radius, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { ProgressBar, Text } from "react-native-paper";
import { useStore } from "zustand";

export const IndexingNote = () => {
  const styles = useStyles();
  const percent = useStore(useServices().library.indexing);
  if (percent === null) return null;

  const note = t("clip.indexing", { percent });
  return (
    <View style={styles.note}>
      <Text aria-hidden variant="bodySmall" style={styles.text}>
        {note}
      </Text>
      <View>
        <ProgressBar
          aria-label={note}
          animatedValue={percent / 100}
          style={styles.bar}
        />
      </View>
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  note: {
    gap: space(1),
    paddingHorizontal: space(5),
    paddingVertical: space(1),
  },
  text: { color: palette.mutedText },
  bar: { backgroundColor: palette.tint, borderRadius: radius.pill },
}));
