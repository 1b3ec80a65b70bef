.dock {
  display: flex;
  flex: none;
  flex-direction: column;
  /* iOS cuts off whatever leaves a keyboard. */
  overflow: clip;
  background: var(--keyboard);
  touch-action: none;
  user-select: none;
}

.dock button {
  cursor: pointer;
}

.dock :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

.dock > p,
.dock-return {
  margin: 0;
  padding: 20px;
  border: 0;
  background: none;
  color: var(--mutedText);
  font: inherit;
  text-align: center;
}

.dock-return {
  color: var(--onTint);
  font-weight: 600;
}
