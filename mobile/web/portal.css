html,
body,
#root {
  height: 100%;
  margin: 0;
  color-scheme: light dark;
  /* A pull refreshes the figures, and must not also reload the page. */
  overscroll-behavior-y: none;
}

#root {
  display: flex;
  overflow: hidden;
}

/* The header stands before the script has loaded. */
#root:empty {
  background: linear-gradient(#f8b132 54px, transparent 0);
}
