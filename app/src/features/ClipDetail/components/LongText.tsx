import { passagesOf } from "@jackdaw/common/search/pieces";
import { t } from "@jackdaw/common/translations/translate";
import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useStylesClipDetail } from "../styles/useStylesClipDetail";

/** The whole of a long text, of which only the passages in view are drawn. */
export const LongText = ({ text }: { text: string }) => {
  const styles = useStylesClipDetail();
  const passages = useMemo(() => passagesOf(text), [text]);
  return (
    <View style={styles.viewer}>
      <View style={StyleSheet.absoluteFill}>
        <FlashList
          nestedScrollEnabled
          role="document"
          aria-label={t("clipDetail.text")}
          tabIndex={0}
          data={passages}
          renderItem={({ item }) => (
            <Text selectable style={styles.text}>
              {item}
            </Text>
          )}
        />
      </View>
    </View>
  );
};
