import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import {
  EmptyState,
  ErrorState,
  LoadingState,
} from "@jackdaw/app/src/common/components/States";
import { SubScreen } from "@jackdaw/app/src/common/components/SubScreen";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { View, type ScrollView } from "react-native";
import { Text } from "react-native-paper";
import { useAnimatedRef, type AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { PinRow } from "../components/PinRow";
import { usePinOrder } from "../services/usePinOrder";

const DRAGGING = {
  customHandle: true,
  dragActivationDelay: 0,
  // A finger on a handle never means to scroll, however fast it sets off.
  dragActivationFailOffset: Infinity,
  overDrag: "vertical",
  enableActiveItemSnap: false,
  activeItemScale: 1.02,
  inactiveItemOpacity: 0.7,
} as const;

const Pins = ({ scroller }: { scroller: AnimatedRef<ScrollView> }) => {
  const styles = useStyles();
  const { haptic } = useServices();
  const { pins, isError, refetch, showMore, move, failedMoves } = usePinOrder();

  if (isError)
    return <ErrorState title={t("history.failed")} onRetry={refetch} />;
  if (!pins) return <LoadingState />;
  if (pins.length === 0)
    return (
      <EmptyState
        icon="pin-outline"
        title={t("pinOrder.empty")}
        message={t("pinOrder.emptyHint")}
      />
    );

  return (
    <>
      <Text variant="bodyMedium" style={styles.hint}>
        {t("pinOrder.hint")}
      </Text>
      <View role="list" aria-label={t("pinOrder.list")}>
        <Sortable.Grid
          // The grid keeps a dropped row where it fell, until it is made anew.
          key={failedMoves}
          {...DRAGGING}
          data={pins}
          rowGap={space(2)}
          scrollableRef={scroller}
          onDragStart={haptic}
          onDragEnd={({ key, toIndex }) => {
            const pin = pins.find(({ id }) => id === key);
            if (pin) move(pin, toIndex);
          }}
          renderItem={({ item, index }) => (
            <PinRow
              pin={item}
              index={index}
              lastIndex={pins.length - 1}
              onMove={move}
            />
          )}
        />
      </View>
      {showMore && (
        <PillButton mode="contained-tonal" onPress={showMore}>
          {t("pinOrder.more")}
        </PillButton>
      )}
    </>
  );
};

export const PinOrderScreen = () => {
  const scroller = useAnimatedRef<ScrollView>();
  return (
    <SubScreen title={t("pinOrder.title")} scrollRef={scroller}>
      <Pins scroller={scroller} />
    </SubScreen>
  );
};

const useStyles = makeStyles((palette) => ({
  hint: { color: palette.mutedText, paddingHorizontal: space(1) },
}));
