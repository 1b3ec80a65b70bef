/** Carries links or shares to the app. What is sent before the app listens is what launched it. */
export const createMailbox = <Item>() => {
  const waiting: Item[] = [];
  let deliver: ((item: Item) => unknown) | null = null;

  return {
    listen: (listener: (item: Item) => unknown) => {
      deliver = listener;
      waiting.splice(0).forEach((item) => listener(item));
      return () => void (deliver = null);
    },
    send: (item: Item) => {
      if (deliver) deliver(item);
      else waiting.push(item);
    },
  };
};
