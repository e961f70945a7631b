@font-face {
  font-family: Inter-Regular;
  src: url('/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('/fonts/Ionicons.ttf');
}

body {
  margin: 0;
  -webkit-font-smoothing: antialiased;
}

/* A phone's scroll bars take no room. */
div {
  scrollbar-width: none;
}

#phone {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
}

#panel {
  display: none;
}

/* Panel.tsx has the same width. */
@media (min-width: 800px) {
  body {
    --height: min(844px, 100vh - 40px);
    --top: calc(50vh - var(--height) / 2);
    background: #e8eeed;
  }

  /* react-native-web puts each Modal in a div of its own at the end of the body. */
  #phone,
  body > div:not([style], :empty) {
    position: fixed;
    inset: var(--top) auto auto calc(50vw - 365px);
    width: 390px;
    height: var(--height);
    border-radius: 28px;
    contain: paint;
  }

  body > div:not([style]) {
    pointer-events: none;
  }
  body > div:not([style]) > * {
    pointer-events: auto;
  }

  #phone {
    box-shadow:
      0 0 0 10px #0c1d2b,
      0 24px 60px #0c1d2b55;
  }

  #panel {
    position: fixed;
    inset: var(--top) auto auto calc(50vw + 75px);
    display: block;
    width: 300px;
    max-height: var(--height);
    overflow-y: auto;
  }
}
