.search {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 8px;
  height: var(--target);
  margin-right: -8px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: var(--pill);
  background: var(--surface);
  color: var(--mutedText);

  & input {
    flex: 1;
    height: 100%;
    outline: 0;
    color: var(--text);
    caret-color: var(--primary);
    font-size: 16px;
  }
  & ::placeholder {
    color: var(--mutedText);
  }
}

h2 {
  padding: 8px 4px 4px;
  color: var(--mutedText);
  font-size: 12px;
  font-weight: 600;
}

.row {
  --corner: calc(var(--card) - 1px);
  display: flex;
  align-items: center;

  &:first-child {
    border-top-left-radius: var(--corner);
    border-top-right-radius: var(--corner);
  }
  &:last-child {
    border-bottom-right-radius: var(--corner);
    border-bottom-left-radius: var(--corner);
  }
  &:hover {
    background: var(--background);
  }
  &:is(:hover, [aria-selected="true"]) {
    & .actions {
      display: flex;
    }
    & kbd {
      display: none;
    }
  }
  & kbd {
    margin: 0;
    color: var(--mutedText);
  }

  &[aria-selected="true"] {
    background: var(--tint);

    & .tile {
      background: var(--primary);
      color: var(--onPrimary);
    }
  }
}

.clip {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  padding: 8px 12px;
  cursor: pointer;
  /* Leaves room for the heading above a group's first row. */
  scroll-margin: 36px 0 16px;
}

.lines {
  flex: 1;
  min-width: 0;

  & > * {
    overflow: hidden;
    text-align: left;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.name {
  font-weight: 600;
}

.naming {
  margin-right: 0;
  border-color: var(--primary);
}

mark {
  border-radius: 4px;
  background: var(--tint);
  color: var(--onTint);
  font-weight: 700;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--tile);
  background: var(--tint);
  color: var(--onTint);

  & img {
    width: 100%;
    border-radius: inherit;
  }
}

.actions {
  display: none;
  padding-right: 4px;
}

.message {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  color: var(--mutedText);

  & .tile {
    width: 56px;
    height: 56px;
    margin-bottom: 8px;
    border-radius: var(--card);
  }
  & svg {
    width: 28px;
    height: 28px;
  }
  & strong {
    color: var(--text);
    font-size: 16px;
  }
}

.banner:has(+ footer) {
  margin-block: 8px;
}
