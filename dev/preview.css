/* A horizontal drag must not navigate the browser back. */
html,
body {
  overscroll-behavior: none;
  -webkit-tap-highlight-color: transparent;
}

/* Text fields draw their own focus border, as on a phone. */
input:focus,
textarea:focus {
  outline: none;
}
