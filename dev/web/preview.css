@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

:root {
  color-scheme: light dark;
  accent-color: light-dark(#0b5f55, #7ad6c2);
  --phone-width: 390px;
  --phone-height: min(844px, 100vh - 48px);
  --panel-width: 350px;
  --panel-gap: 40px;
  --left: calc((100vw - var(--phone-width) - var(--panel-gap) - var(--panel-width)) / 2);
  --top: calc((100vh - var(--phone-height)) / 2);
}

body {
  margin: 0;
  background: light-dark(#e9e2d6, #0a0f0e);
  color: light-dark(#1f2a28, #f2efe8);
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

#app {
  position: fixed;
  inset: 0;
  display: flex;
}
/* Over the app and its sheets, as on a phone. */
#notification {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
}
#panel {
  display: none;
}

@media (min-width: 840px) {
  /* Sheets open in a new child of the body, which has to lie over the phone too. */
  #app,
  #notification,
  body > div {
    position: fixed;
    inset: var(--top) auto auto var(--left);
    width: var(--phone-width);
    height: var(--phone-height);
    border-radius: 36px;
    contain: paint;
  }
  #app {
    box-shadow: 0 0 0 10px light-dark(#1f2a28, #36423f);
  }
  body > div {
    pointer-events: none;
  }
  body > div > * {
    pointer-events: auto;
  }

  #panel {
    position: fixed;
    inset: var(--top) auto auto calc(var(--left) + var(--phone-width) + var(--panel-gap));
    display: grid;
    align-content: start;
    gap: 12px;
    width: var(--panel-width);
    height: var(--phone-height);
    overflow-y: auto;
  }
}

@media (min-width: 1200px) {
  :root {
    --panel-width: 700px;
  }
  #panel {
    grid-template-columns: 1fr 1fr;
  }
}

#panel header {
  grid-column: 1 / -1;
  padding: 4px;
}
#panel h1 {
  font: 22px/30px Inter-Bold;
}
#panel section {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  align-items: center;
  gap: 8px;
  min-width: 0;
  padding: 14px 16px;
  border-radius: 16px;
  background: light-dark(#faf6f0, #1d2624);
}
#panel :is(h1, h2, p, ul) {
  width: 100%;
  margin: 0;
}
#panel h2 {
  font: 16px/22px Inter-SemiBold;
}
#panel label {
  display: flex;
  align-items: center;
  gap: 8px;
}
#panel :is(button, select, input:not([type='checkbox'])) {
  max-width: 240px;
  padding: 6px 10px;
  border: 1px solid #75817d;
  border-radius: 10px;
  background: none;
  font: inherit;
}
#panel option {
  background: Canvas;
}
#panel button {
  cursor: pointer;
}

/* A phone's multi-line field grows with its text. */
textarea {
  field-sizing: content;
}
