/* The variables come from common/theme when the page is built. */

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  color-scheme: light dark;
  background: var(--background);
  color: var(--text);
  font:
    14px / 20px system-ui,
    sans-serif;
  cursor: default;
  user-select: none;
}

button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  flex: none;
  min-width: var(--target);
  height: var(--target);
  border-radius: var(--pill);
  font-weight: 600;
  cursor: pointer;

  &:active {
    opacity: 0.7;
  }
  &:disabled {
    opacity: 0.4;
    pointer-events: none;
  }
}

button:focus-visible,
[tabindex]:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

svg {
  display: block;
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

small {
  display: block;
  color: var(--mutedText);
  font-size: 12px;
  line-height: 16px;
}

.pane {
  display: flex;
  flex-direction: column;
  height: 100vh;
  border: 1px solid var(--border);
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 8px 8px 16px;
}

.scroller {
  flex: 1;
  padding: 0 16px 12px;
  overflow-y: auto;
}

.card {
  border: 1px solid var(--border);
  border-radius: var(--card);
  background: var(--surface);

  & > * + * {
    border-top: 1px solid var(--border);
  }
}

footer {
  display: flex;
  gap: 16px;
  padding: 8px 16px;
  border-top: 1px solid var(--border);
  background: var(--surface);
  color: var(--mutedText);
  font-size: 12px;
  white-space: nowrap;

  & > :last-child {
    margin-left: auto;
  }
}

kbd {
  display: inline-block;
  margin-right: 6px;
  padding: 0 6px;
  border: 1px solid var(--border);
  border-radius: 6px;
  background: var(--background);
  color: var(--text);
  font: inherit;
  font-size: 11px;
}

.icon-button {
  color: var(--mutedText);

  & svg {
    margin: auto;
  }
  &:hover {
    color: var(--primary);
  }
}

.plain {
  padding: 0 12px;
  color: var(--primary);
}

.pill {
  padding: 0 16px;
  background: var(--tint);
  color: var(--onTint);

  &:hover,
  &.primary {
    outline-offset: 2px;
    background: var(--primary);
    color: var(--onPrimary);
  }
  &.danger {
    background: var(--danger);
    color: var(--onDanger);
  }
}

.banner {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: var(--target);
  margin: 4px 16px;
  padding: 0 16px;
  border-radius: var(--tile);
  background: var(--tint);
  color: var(--onTint);
  font-size: 13px;

  & p {
    flex: 1;
    padding: 8px 0;
  }
}

.toasts {
  position: absolute;
  inset: auto 0 44px;

  & .banner {
    background: var(--text);
    color: var(--background);
  }
}
