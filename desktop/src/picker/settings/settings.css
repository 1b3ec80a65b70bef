.settings {
  & header {
    gap: 8px;
    padding-inline: 8px 16px;
  }
  & h1 {
    flex: 1;
    font-size: 18px;
  }
  & .card + .card {
    margin-top: 12px;
  }
}

.welcome {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 16px 96px;

  & > :first-child {
    margin-top: auto;
  }
  & h1 {
    font-size: 20px;
    line-height: 28px;
  }
  & > p {
    color: var(--mutedText);
    text-align: center;
  }
  & .card {
    align-self: stretch;
    margin-block: 8px;
  }
  & > button {
    min-width: 160px;
    margin-bottom: auto;
  }
}

code {
  display: block;
  margin: 0 12px 12px 16px;
  padding: 8px 12px;
  border-radius: var(--key);
  background: var(--background);
  font-size: 12px;
  line-height: 16px;
  overflow-wrap: anywhere;
}

.check {
  display: flex;
  align-items: center;
  gap: 8px;
  height: var(--target);
  padding: 0 8px;
  cursor: pointer;

  & input {
    width: 16px;
    height: 16px;
    accent-color: var(--primary);
  }
}

.setting {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 60px;
  padding: 8px 12px 8px 16px;

  & > div {
    flex: 1;
    overflow-wrap: anywhere;
  }
}

.switch {
  position: relative;
  width: 52px;

  /* The track, then the thumb */
  &::before {
    content: "";
    position: absolute;
    inset: 10px 4px;
    border-radius: inherit;
    background: var(--mutedText);
  }
  &::after {
    content: "";
    position: absolute;
    top: 14px;
    left: 8px;
    width: 16px;
    height: 16px;
    border-radius: inherit;
    background: var(--surface);

    @media (prefers-reduced-motion: no-preference) {
      transition: left 200ms;
    }
  }
  &[aria-checked="true"]::before {
    background: var(--primary);
  }
  &[aria-checked="true"]::after {
    left: 28px;
  }
}
