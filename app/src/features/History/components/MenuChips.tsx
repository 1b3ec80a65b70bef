import { AppDialog } from "@jackdaw/app/src/common/components/AppDialog";
import { Pill } from "@jackdaw/app/src/common/components/Pill";
import { RadioRow } from "@jackdaw/app/src/common/components/RadioRow";
import { Section } from "@jackdaw/app/src/common/components/Section";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { describeWhen, type When } from "@jackdaw/common/clips/period";
import { t } from "@jackdaw/common/translations/translate";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import type { SearchStore } from "../services/searchStore";

interface MenuChipProps<Value> {
  name: "when" | "device";
  chosen: Value | undefined;
  readChoices: () => Promise<Value[]>;
  describe: (value: Value) => string;
  onChoose: (value: Value | undefined) => void;
}

const MenuChip = <Value,>({
  name,
  chosen,
  readChoices,
  describe,
  onChoose,
}: MenuChipProps<Value>) => {
  const { toasts } = useServices();
  const [choices, setChoices] = useState<Value[] | null>(null);
  const title = t(`history.${name}.title`);
  const label = chosen === undefined ? title : describe(chosen);

  const open = () => {
    Keyboard.dismiss();
    toasts.attempt(() => readChoices().then(setChoices));
  };

  return (
    <>
      <Pill
        opensMenu
        label={label}
        aria-label={
          chosen === undefined ? title : t("history.chosen", { title, label })
        }
        isOn={chosen !== undefined}
        onPress={open}
      />
      {choices && (
        <AppDialog title={title} onDismiss={() => setChoices(null)}>
          <Section>
            {[undefined, ...choices].map((value, index) => (
              <RadioRow
                key={index}
                title={
                  value === undefined
                    ? t(`history.${name}.any`)
                    : describe(value)
                }
                isChosen={value === chosen}
                onPress={() => {
                  setChoices(null);
                  onChoose(value);
                }}
              />
            ))}
          </Section>
        </AppDialog>
      )}
    </>
  );
};

const RECENT: When[] = ["today", "last7Days", "last30Days"];

/** The chips that open a list of choices. */
export const MenuChips = ({ search }: { search: SearchStore }) => {
  const { library } = useServices();
  const { narrow } = search.getState();
  return (
    <>
      <MenuChip
        name="when"
        chosen={useStore(search, ({ query }) => query.when)}
        readChoices={async () => [...RECENT, ...(await library.months())]}
        describe={describeWhen}
        onChoose={(when) => narrow({ when })}
      />
      <MenuChip
        name="device"
        chosen={useStore(search, ({ query }) => query.device)}
        readChoices={library.devices}
        describe={String}
        onChoose={(device) => narrow({ device })}
      />
    </>
  );
};
