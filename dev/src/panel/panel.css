.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  z-index: 1;
  width: var(--panel-width);
  /* Above the other app, it leaves room for a field and the keyboard. */
  max-height: var(--panel-height, max(220px, 100% - 460px));
  outline: 1px solid var(--border);
}

.panel :is(button, select, input) {
  font: inherit;
  cursor: pointer;
}

.panel :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.panel .panel-toggle {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  height: 48px;
  padding: 0 24px 0 20px;
  border: 0;
  outline-offset: -2px;
  background: var(--surface);
  color: var(--text);
  font-weight: 600;
}

.panel-toggle::after {
  content: "";
  width: 7px;
  height: 7px;
  border: solid var(--mutedText);
  border-width: 0 2px 2px 0;
  transform: translateY(-2px) rotate(45deg);
}

.panel-toggle[aria-expanded="true"]::after {
  transform: translateY(2px) rotate(225deg);
}

.panel-groups {
  padding: 0 16px 16px;
  border-top: 1px solid var(--border);
  overflow-y: auto;
}

.panel-group {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.panel-group legend {
  padding: 16px 4px 8px;
  color: var(--mutedText);
  font-size: 13px;
  font-weight: 600;
}

.panel-group > div {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
  min-height: 36px;
  padding: 4px 12px;
}

.panel-row + .panel-row {
  border-top: 1px solid var(--border);
}

.panel-row > :first-child {
  flex: auto;
}

.panel-row output {
  color: var(--mutedText);
}

.panel-row :is(button, select) {
  height: 32px;
  padding: 0 8px;
  border: 0;
  border-radius: 16px;
  background: var(--tint);
  color: var(--onTint);
  font-size: 13px;
  font-weight: 600;
}

.panel .panel-row [type="text"] {
  flex: 1;
  width: 0;
  height: 30px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--background);
  color: var(--text);
  cursor: text;
}

.panel-row button:active {
  background: var(--primary);
  color: var(--onPrimary);
}

.panel-row [role="switch"] {
  appearance: none;
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  color: var(--mutedText);
  background: var(--border)
    radial-gradient(circle, currentColor 9px, transparent 10px) left / 26px
    no-repeat;
}

.panel-row [role="switch"]:checked {
  background-color: var(--primary);
  background-position: right;
  color: var(--onPrimary);
}

@media (prefers-reduced-motion: no-preference) {
  .panel-row [role="switch"] {
    transition: background 200ms;
  }
}
