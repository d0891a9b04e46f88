input:focus,
textarea:focus {
  outline: none;
}
body.desktop {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  margin: 0;
  background: #d9d4c9;
  color: #12262b;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.desktop iframe {
  width: 390px;
  height: min(844px, 96vh);
  border: 0;
  border-radius: 28px;
  box-shadow: 0 12px 40px #12262b40;
}
#device-panel {
  width: 340px;
  max-height: min(844px, 96vh);
  overflow-y: auto;
}
#device-panel section {
  display: grid;
  gap: 6px;
  margin-bottom: 8px;
  padding: 12px 14px;
  border-radius: 14px;
  background: #fff;
}
#device-panel h2 {
  margin: 0;
  color: #0b5563;
  font-size: 14px;
}
#device-panel p {
  margin: 0;
}
#device-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
#device-panel select,
#device-panel input {
  max-width: 190px;
  font: inherit;
}
#device-panel button {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #e0eeee;
  color: #0b5563;
  font: inherit;
  cursor: pointer;
}

/* Gives react-native-web's switch the size and look of a phone's: track first, then thumb. */
div:has(> input[role="switch"]) {
  width: 50px !important;
  height: 30px !important;
}
div:has(> input[role="switch"]) > div:first-child {
  height: 100%;
  border-radius: 15px !important;
}
div:has(> input[role="switch"]) > div:nth-child(2) {
  width: 26px !important;
  height: 26px !important;
  margin: 2px !important;
  background: #fff !important;
}
div:has(> input[role="switch"]:checked) > div:nth-child(2) {
  margin-left: -28px !important;
}
