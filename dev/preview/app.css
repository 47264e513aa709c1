/* Makes the browser lay out the app as a phone does. */

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline input starts with one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* React Native mirrors these alignments in a right-to-left layout. */
body .text-left {
  text-align: start;
}

body .text-right {
  text-align: end;
}

/* react-native-safe-area-context measures the padding of this element. */
body > div[style*='safe-area-inset'] {
  padding: 20px 0 0 !important;
}

@media (min-height: 700px) {
  body > div[style*='safe-area-inset'] {
    padding: 50px 0 30px !important;
  }
}
