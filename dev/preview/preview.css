html,
body,
#phone {
  height: 100%;
  margin: 0;
}
#phone {
  display: flex;
  overflow: clip;
}
#phone input:focus {
  outline: none;
}
#tools {
  display: none;
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
  color: #111827;
}
#tools section {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: white;
}
#tools h2 {
  margin: 0 0 8px;
  font-size: 15px;
}
#tools p {
  margin: 6px 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

@media (min-width: 800px) {
  html {
    background: #dde3ee;
  }
  /* The transform makes the body the containing block of the app's modals. */
  body {
    width: 360px;
    height: min(740px, 100vh - 32px);
    margin: 0 auto;
    transform: translate(-200px, 16px);
    box-shadow: 0 0 0 6px #111827;
  }
  #tools {
    display: block;
    position: absolute;
    top: 0;
    left: 392px;
    width: 368px;
    height: 100%;
    overflow-y: auto;
  }
}

#tools button {
  margin: 0 6px 6px 0;
  padding: 6px 10px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: #f8fafc;
  font: inherit;
  cursor: pointer;
}
