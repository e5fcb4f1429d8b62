/* Makes the browser behave as a phone does. */

/* On a phone, `textAlign` of Text follows the layout direction. */
#root > [dir="rtl"] .text-left {
  text-align: right;
}

#root > [dir="rtl"] .text-right {
  text-align: left;
}

/* The app draws its own focus outline, and a multiline input grows with its text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* A phone detaches an inactive tab. A browser leaves it focusable, behind the active one. */
[style*="z-index: -1"] > [aria-hidden="true"] {
  visibility: hidden;
}
