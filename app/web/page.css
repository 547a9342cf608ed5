html {
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#ecebe8, #050506);
}

/* The body is the phone. Its transform makes it the frame for dialogs, which are fixed to it. */
body {
  height: 100%;
  margin: 0;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
  overflow: clip;
}

/* As on a phone, a double tap does not select a control's label. */
[role='button'],
[role='tab'],
[role='radio'],
[role='checkbox'] {
  user-select: none;
}

/* A covered screen keeps its layout, as on a phone. A list that lost it would lose its place. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

@media (min-width: 760px) {
  html {
    display: grid;
    place-items: center;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin-right: 300px;
    border-radius: 28px;
    box-shadow: 0 0 0 1px light-dark(#d6d4cf, #2a2e35);
  }

  /* The app, and the scrim of a dialog over it. */
  #root,
  [role='dialog'] {
    overflow: clip;
    border-radius: 28px;
  }
}
