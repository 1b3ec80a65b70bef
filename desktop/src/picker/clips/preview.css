.columns {
  display: flex;
  flex: 1;
  min-height: 0;

  & .scroller {
    min-width: 0;
    padding-right: 12px;
  }
}

.preview {
  display: flex;
  flex: 0 0 44%;
  flex-direction: column;
  margin: 8px 16px 12px 0;
  overflow: hidden;
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 12px 16px;
  overflow-y: auto;

  &:focus-visible {
    border-radius: var(--card);
  }
  & p {
    overflow-wrap: anywhere;
    white-space: pre-wrap;
    tab-size: 4;
    unicode-bidi: plaintext;
  }
}

.picture {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: 0;
  color: var(--mutedText);

  & img {
    width: 100%;
    height: 100%;
    object-fit: scale-down;
  }
  & + p {
    margin-top: 8px;
    text-align: center;
  }
}

.links {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  gap: 8px;
  max-height: 32%;
  padding: 8px 16px;
  overflow-y: auto;

  & button {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.bar {
  display: flex;
  align-items: center;
  min-height: var(--target);
  padding: 0 4px 0 16px;
  font-size: 12px;

  & small {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
