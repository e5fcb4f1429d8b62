/* Makes the browser lay out text as a phone does. */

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
