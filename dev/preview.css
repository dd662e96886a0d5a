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

/* A browser scrolls a clipped box to reveal a focused child, which displaces a sheet that is still rising. */
[data-testid='sheet-container'] > div {
  overflow: clip !important;
}

/* A covered screen keeps its layout, as on a phone. A list that measured its rows as 0 would mount them all. */
[style*='display: none'][aria-hidden='true'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone moves a row of the chart without painting its bars again. */
[data-testid='chart-row'] {
  contain: layout paint;
}
