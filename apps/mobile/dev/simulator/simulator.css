:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #161a24);
  --fill: light-dark(#e9ecf4, #212735);
  --muted: light-dark(#586174, #9ca5b8);
  --accent: light-dark(#2450db, #8aa6ff);
  --frame-height: min(892px, 100vh - 40px);
  --frame-top: calc((100vh - var(--frame-height)) / 2);
}

/* A phone's scroll indicators take no width. */
#root * {
  scrollbar-width: none;
}

/* A phone's multiline field grows with its text. */
#root textarea {
  field-sizing: content;
}

.simulator,
dialog {
  box-sizing: border-box;
  padding: 20px;
  border: 0;
  background: var(--surface);
  font:
    13px/18px PlusJakartaSans_500Medium,
    system-ui,
    sans-serif;
  accent-color: var(--accent);
}

:is(.simulator, dialog) :is(a, button, select, input:not([type="checkbox"])) {
  min-width: 0;
  padding: 8px 10px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  text-decoration: none;
}

:is(.simulator, dialog) :is(a, button) {
  color: var(--accent);
  text-align: center;
  cursor: pointer;
}
:is(.simulator, dialog) :is(a, button):active {
  opacity: 0.6;
}

dialog {
  width: 300px;
  border-radius: 20px;
}
dialog :is(form, label) {
  display: grid;
  grid-template-columns: 100%;
  gap: 8px;
}

.simulator {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 10000;
  display: none;
  width: min(400px, 100vw);
  overflow-y: auto;
  box-shadow: 0 8px 32px #0003;
}
.simulator h1 {
  margin: 0 0 12px;
  font:
    18px PlusJakartaSans_700Bold,
    system-ui;
}
.simulator h2 {
  margin: 18px 0 8px;
  color: var(--muted);
  font:
    11px PlusJakartaSans_700Bold,
    system-ui;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.simulator .controls {
  display: flex;
  gap: 6px;
  margin-bottom: 6px;
}
.simulator .controls > * {
  flex: 1 1 auto;
}
.simulator .controls > :is(select, input) {
  flex: 1;
}
.simulator .switches {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}
.simulator label {
  display: flex;
  align-items: center;
  gap: 4px;
}
.simulator ul {
  max-height: 132px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
.simulator ul:empty::before {
  content: "None yet";
  color: var(--muted);
}
.simulator li {
  display: grid;
  padding: 4px 0;
  overflow-wrap: anywhere;
}

.simulator-handle {
  position: fixed;
  top: 45%;
  right: 0;
  z-index: 10001;
  width: 10px;
  height: 56px;
  border-radius: 8px 0 0 8px;
  background: var(--accent);
  opacity: 0.5;
}
.simulator-handle input {
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.simulator-handle:has(:checked) + .simulator {
  display: block;
}

.preview-viewfinder {
  flex: 1;
  border: 0;
  background: none;
  color: #fff;
  font: 14px PlusJakartaSans_500Medium;
  cursor: pointer;
}

@media (min-width: 880px) {
  body {
    background: light-dark(#d8dce6, #04060a) !important;
  }

  /* The transform keeps the app's fixed-position dialogs inside the frame. */
  #root,
  body > div:has([aria-modal]) {
    position: fixed;
    top: var(--frame-top);
    left: calc(50vw - 424px);
    width: 412px;
    height: var(--frame-height);
    overflow: hidden;
    border-radius: 32px;
    transform: translateZ(0);
    contain: paint;
  }

  #root {
    box-shadow: 0 0 0 8px light-dark(#121826, #272e3d);
  }

  .simulator {
    inset: var(--frame-top) auto auto calc(50vw + 24px);
    display: block;
    height: var(--frame-height);
    border-radius: 24px;
  }
  .simulator-handle {
    display: none;
  }
}
