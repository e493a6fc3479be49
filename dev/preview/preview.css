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
#phone input:focus,
[aria-modal] input:focus {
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

#bubble {
  position: absolute;
  inset: 0;
  display: flex;
  overflow: clip;
}

.chat form {
  display: flex;
  gap: 6px;
}
.chat select,
.chat input {
  width: 100%;
  min-width: 0;
  margin-bottom: 6px;
  padding: 6px 10px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
}
#tools .chat form button {
  flex: none;
  margin-right: 0;
  border: none;
  background: #008069;
  color: white;
}
/* The reversed direction keeps the newest line in view. */
.chat-history {
  display: flex;
  flex-direction: column-reverse;
  height: 320px;
  margin-bottom: 6px;
  padding: 0 8px;
  overflow-y: auto;
  border-radius: 8px;
  background: #efeae2;
}
#tools .chat-history :is(.message, .reply, .note) {
  display: block;
  box-sizing: border-box;
  width: fit-content;
  max-width: 90%;
  margin: 6px 0;
  padding: 6px 10px;
  border: none;
  border-radius: 8px;
  background: white;
  font-size: 13px;
  text-align: left;
}
#tools .chat-history .message {
  margin-left: auto;
  background: #d9fdd3;
}
#tools .chat-history .note {
  margin-inline: auto;
  background: #fff5c4;
}
