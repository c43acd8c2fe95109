.panel {
  box-sizing: border-box;
  height: 100dvh;
  overflow-y: auto;
  border-inline: 1px solid #22375a;
  background: #07111f;
  font-size: 13px;
  accent-color: #00bfff;
  scrollbar-width: thin;

  header,
  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 10px;
    padding: 14px 18px;
    border-bottom: 1px solid #22375a;
  }
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font: 18px BeVietnamPro-ExtraBold;
}

h2 {
  font: 14px BeVietnamPro-SemiBold;
}

p,
.field > span,
.log {
  color: #aaaacc;
}

.sample,
[role='alert'] {
  color: #ffb454;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 6px;
}

.pairs {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: center;
  gap: 6px 12px;
}

.field {
  display: grid;
  flex: 1;
  gap: 3px;

  > * {
    box-sizing: border-box;
    width: 100%;
    margin: 0;
  }
}

.switch {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 32px;
  cursor: pointer;
}

button,
.button,
select,
input:not([type]) {
  padding: 6px 10px;
  border: 1px solid #3b5078;
  border-radius: 8px;
  background: #101e33;
  color: inherit;
  font: inherit;
}

button,
.button {
  cursor: pointer;

  &:hover,
  &:has(:focus-visible) {
    border-color: #00bfff;
  }
  &:disabled {
    opacity: 0.45;
    pointer-events: none;
  }
  &.primary,
  &[aria-pressed='true'] {
    border-color: #00bfff;
    background: #00bfff;
    color: #00121f;
  }
  &.primary {
    padding-inline: 20px;
    font-family: BeVietnamPro-SemiBold;
  }
}

.button input {
  position: fixed;
  width: 1px;
  opacity: 0;
}

.log {
  height: 150px;
  margin: 0;
  padding: 6px 10px;
  overflow-y: auto;
  border-radius: 8px;
  background: #030912;

  &:empty::before {
    content: 'Nothing yet.';
  }
  li {
    display: grid;
    grid-template-columns: 60px 1fr auto;
    gap: 8px;
    padding: 2px 0;
  }
  strong {
    color: #fff;
  }
}
