import { useStore } from "zustand";
import type { Device } from "../device/device";
import { Action, Choice, Group, Row } from "./controls";

const ANSWERS = {
  succeed: "Succeed",
  cancel: "Cancel",
  refuse: "Refuse",
  pending: "Stay pending",
  empty: "Empty list",
  offline: "Offline",
};

const ORDERS = {
  none: "No order",
  pending: "Order awaits approval",
  owned: "Order paid",
  refunded: "Order refunded",
};

export const StoreControls = ({ device }: { device: Device }) => {
  const { account, approve, decline, refund } = device.store;
  const { answer, status } = useStore(account);

  return (
    <Group title="App store">
      <Choice
        label="Store answer"
        value={answer}
        options={ANSWERS}
        onChange={(chosen) => account.setState({ answer: chosen })}
      />
      <Row title={ORDERS[status]}>
        {status === "pending" && <Action label="Approve" onPress={approve} />}
        {status === "pending" && <Action label="Decline" onPress={decline} />}
        {status === "owned" && <Action label="Refund" onPress={refund} />}
      </Row>
    </Group>
  );
};
