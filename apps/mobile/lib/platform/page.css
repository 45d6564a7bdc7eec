html {
  /* Until the app starts and applies its theme, a dark system must not get a white page. */
  color-scheme: light dark;
  /* Korean breaks between words, not inside them. */
  word-break: keep-all;
}

/* The browser would paint its own ground inside a field that it has filled. */
input:autofill {
  background-clip: text;
}
