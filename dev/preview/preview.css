/* Keeps the app at phone width in a desktop browser. */
html {
  color-scheme: dark;
  background: #02131b;
}

#root {
  max-width: 430px;
  margin: 0 auto;
}

/* Paper places a menu in window coordinates, and the centred #root does not start at their origin. */
[data-testid='menu-view'] {
  position: fixed;
}

/* An input's own border shows its focus. */
input,
textarea {
  outline: none;
}

/* A multi-line input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
