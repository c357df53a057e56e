/* Keeps the app at phone width in a desktop browser. */
html {
  color-scheme: dark;
  background: #02131b;
}

#root {
  max-width: 430px;
  margin: 0 auto;
}
