import { useLanding, type PressEvent } from "./useLanding";

type Act<Item> = (item: Item) => unknown;

/**
 * A pressable's props for acting on the item that the finger landed on. Holding has a name, since a
 * screen reader offers it as an action. A right click stands for it too.
 */
export const usePressOrHold = <Item>(
  item: Item,
  press: Act<Item>,
  hold?: { label: string; act: Act<Item> } | false,
) => {
  const landing = useLanding<Item>();
  const onMeant = (act: Act<Item>) => (event: PressEvent) => {
    const meant = landing.meantBy(event, item);
    if (meant) act(meant);
  };

  return {
    onStartShouldSetResponderCapture: () => landing.land(item),
    onPress: onMeant(press),
    ...(hold && {
      onLongPress: onMeant(hold.act),
      accessibilityActions: [{ name: "hold", label: hold.label }],
      onAccessibilityAction: () => void hold.act(item),
      onContextMenu: (event: { preventDefault: () => void }) => {
        event.preventDefault();
        hold.act(item);
      },
    }),
  };
};
