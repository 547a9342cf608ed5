/* On a narrow page the panel is a tab on the phone's edge, and opens over the app. */
#panel {
  --card: light-dark(#fff, #16181c);
  --line: light-dark(#d6d4cf, #2a2e35);
  --muted: light-dark(#5c5c5c, #b3b9c4);
  --accent: light-dark(#b83d0a, #ff9e78);

  position: fixed;
  top: 64px;
  right: 0;
  z-index: 1;
  font:
    14px/1.45 system-ui,
    sans-serif;
  color: light-dark(#222, #f4f5f7);

  details {
    max-height: calc(100vh - 96px);
    overflow-y: auto;
    border: 1px solid var(--line);
    border-radius: 16px 0 0 16px;
    background: var(--card);
  }

  details[open] {
    width: 272px;
    box-shadow: 0 8px 32px rgb(0 0 0 / 10%);
  }

  summary {
    padding: 14px 16px 0;
    font-size: 16px;
    font-weight: 700;
    cursor: pointer;
  }

  details:not([open]) {
    border-radius: 8px 0 0 8px;

    summary {
      padding: 10px 0;
      font-size: 11px;
      line-height: 14px;
      list-style: none;
      writing-mode: vertical-rl;
      color: var(--accent);
    }
  }

  form {
    display: grid;
    gap: 14px;
    padding: 12px 16px 16px;
  }

  p,
  fieldset,
  legend {
    margin: 0;
    padding: 0;
    border: 0;
  }

  .lead,
  .settings {
    padding: 10px 12px;
    border-radius: 12px;
    background: light-dark(#fff1ea, #33201a);
  }

  legend,
  .credit {
    font-size: 12px;
    color: var(--muted);
  }

  label {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 32px;
    cursor: pointer;
  }

  input {
    width: 16px;
    height: 16px;
    margin: 0;
    accent-color: var(--accent);
  }

  a {
    color: inherit;
  }
}

@media (min-width: 760px) {
  #panel {
    top: 0;
    right: auto;
    left: calc(100% + 24px);

    details {
      border-radius: 22px;
    }
  }
}
