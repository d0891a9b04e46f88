html,
body {
  height: 100%;
  margin: 0;
  touch-action: none;
  -webkit-touch-callout: none;
}

/* The app shows its own translated loading and failure states, and credits Pannellum in About. */
.pnlm-load-box,
.pnlm-info-box,
.pnlm-about-msg {
  display: none !important;
}
