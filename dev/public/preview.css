html {
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#c9d2e4, #02040d);
}

body {
  height: 100%;
  margin: 0;
}

html,
#root {
  overflow: hidden;
}

#root {
  display: flex;
  height: 100%;
}

/* Phones overlay their scroll bars. */
* {
  scrollbar-width: none;
}

#preview-controls {
  display: none;
}

/* A desktop window shows the app at phone size. The transform makes modals fill the body only. */
@media (min-width: 900px) and (pointer: fine) {
  body {
    position: fixed;
    top: 50%;
    left: 50%;
    width: 390px;
    height: min(844px, 100% - 24px);
    outline: 2px solid light-dark(#16203c, #5468a8);
    transform: translate(-50%, -50%);
  }

  #preview-controls {
    position: absolute;
    top: 0;
    left: calc(100% + 24px);
    display: grid;
    gap: 8px;
    width: 220px;
    font: 14px system-ui;
  }

  #preview-controls h1,
  #preview-controls h2 {
    margin: 12px 0 0;
    font-size: inherit;
  }
}
