import { useCallback, useState, type SubmitEvent } from "react";
import type { FieldElement, Target } from "./domField";
import { MESSAGE } from "./fields";

const scrollToEnd = (bubble: HTMLElement | null) =>
  bubble?.parentElement?.scrollTo(0, bubble.parentElement.scrollHeight);

export const Chat = ({ onTarget }: { onTarget: (target: Target) => void }) => {
  const [sent, setSent] = useState<string[]>([]);
  const aimAt = useCallback(
    (element: FieldElement | null) => {
      if (element) onTarget({ element, traits: MESSAGE });
    },
    [onTarget],
  );

  const send = (event: SubmitEvent<HTMLFormElement>) => {
    event.preventDefault();
    const text = event.currentTarget.querySelector("textarea")?.value;
    if (text?.trim()) setSent([...sent, text]);
    event.currentTarget.reset();
  };

  return (
    <form className="chat" onSubmit={send}>
      <div role="log" aria-label="Conversation" tabIndex={0}>
        <p>What was the address again?</p>
        {sent.map((text, index) => (
          <p key={index} ref={scrollToEnd} className="chat-sent">
            {text}
          </p>
        ))}
      </div>
      <textarea
        ref={aimAt}
        aria-label="Message"
        placeholder="Message"
        inputMode="none"
        spellCheck={false}
        onFocus={({ target }) => aimAt(target)}
      />
    </form>
  );
};
