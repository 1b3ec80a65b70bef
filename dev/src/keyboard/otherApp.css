.other-app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  font-size: 15px;
}

.other-app-page {
  flex: 1;
  padding: 0 12px;
  overflow-y: auto;
}

.other-app h2 {
  margin: 16px 0 12px;
  color: var(--mutedText);
  font: inherit;
  text-align: center;
}

.other-app :is(input, textarea) {
  box-sizing: border-box;
  width: 100%;
  max-height: 104px;
  padding: 12px 16px;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
  caret-color: var(--primary);
  font: inherit;
  line-height: 20px;
  resize: none;
}

.other-app textarea {
  field-sizing: content;
}

.other-app ::placeholder {
  color: var(--mutedText);
}

.fields {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.fields label {
  display: grid;
  grid-template-columns: 104px minmax(0, 1fr);
  align-items: baseline;
  padding-left: 16px;
}

.fields label + label {
  border-top: 1px solid var(--border);
}

.fields label:focus-within {
  color: var(--primary);
}

.chat {
  padding: 8px 12px;
}

.chat [role="log"] {
  max-height: 88px;
  overflow-y: auto;
}

.chat p {
  width: fit-content;
  max-width: 75%;
  margin: 0 0 8px;
  padding: 8px 14px;
  border-radius: 18px;
  background: var(--border);
  line-height: 20px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.chat .chat-sent {
  margin-left: auto;
  background: var(--primary);
  color: var(--onPrimary);
}

.other-app .chat textarea {
  display: block;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: inset 0 0 0 1px var(--border);
}

.other-app .chat textarea:focus {
  box-shadow: inset 0 0 0 1.5px var(--primary);
}

/* A phone on its side has room for the message and the keyboard only. */
@media (height < 480px) {
  .chat [role="log"] {
    display: none;
  }
}
