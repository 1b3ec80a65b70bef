:root {
  color-scheme: light dark;
  background: var(--background);
  color: var(--text);
  font:
    14px -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

.page,
.devices,
.device,
.side-content {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}

.devices {
  gap: 1px;
  background: var(--border);
}

.device,
.side-content {
  position: relative;
  flex-direction: column;
  overflow: hidden;
  background: var(--background);
}

.side-content {
  flex-direction: var(--side-direction, column);
}

.side-content > * {
  min-width: 0;
}

.side {
  display: flex;
  width: calc(390px + var(--panel-width, 0px));
  border-left: 1px solid var(--border);
}

.handle {
  display: none;
}

.notice {
  display: grid;
  justify-items: center;
  max-width: 340px;
  margin: auto;
  padding: 24px;
  text-align: center;
}

.notice h1 {
  margin: 20px 0 8px;
  font-size: 22px;
}

.notice p {
  margin: 0;
  color: var(--mutedText);
  font-size: 16px;
  line-height: 24px;
}

.notice button {
  height: 48px;
  margin-top: 20px;
  padding: 0 24px;
  border: 0;
  border-radius: 24px;
  background: var(--primary);
  color: var(--onPrimary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

/* The open Device panel takes a column of its own, unless a second device needs that room. */
@media (width >= 720px) {
  .page:has(.panel-groups):not(:has(.device + .device)) {
    --panel-width: 350px;
    --panel-height: 100%;
    --side-direction: row-reverse;
  }
}

@media (width < 720px) {
  .devices {
    flex-direction: column;
  }
}

@media (width < 1100px) {
  .side {
    position: fixed;
    inset: 0 0 0 auto;
    width: auto;
    border: 0;
  }

  .side[data-open="true"] {
    width: 100%;
  }

  .side[data-open="false"] .side-content {
    display: none;
  }

  /* Hidden but still laid out, so that lists keep their place. */
  .page:has(.side[data-open="true"]) .devices {
    visibility: hidden;
  }

  /* Narrow enough to stay in the margin of every screen. */
  .handle {
    position: fixed;
    top: 36%;
    right: 0;
    z-index: 2;
    display: block;
    width: 16px;
    height: 64px;
    padding: 0;
    border: 0;
    border-radius: 8px 0 0 8px;
    background: var(--primary);
    color: var(--onPrimary);
    font-size: 20px;
    cursor: pointer;
  }

  /* Clear of the keyboard, also on a phone that lies on its side. */
  .handle[aria-expanded="true"] {
    top: clamp(48px, 100% - 380px, 36%);
  }

  .handle::before {
    content: "‹";
  }

  .handle[aria-expanded="true"]::before {
    content: "›";
  }
}

.device-caption {
  margin: 0;
  padding: 4px;
  background: var(--tint);
  color: var(--onTint);
  font-size: 12px;
  font-weight: 600;
  text-align: center;
}
