body {
  background: #55575e;
}

iframe {
  width: 390px;
  height: min(844px, 96vh);
  margin: auto;
  border: 0;
  border-radius: 36px;
}

aside {
  position: fixed;
  top: 41%;
  right: calc(50% + 210px);
  max-width: 190px;
  color: white;
  font: 15px/1.4 sans-serif;
  text-align: right;
}

/* A phone has neither scroll bars nor focus rings around its fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* On a phone, a field of several lines grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores `thumbColor` on a switch that is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A browser scrolls even a hidden overflow to reach a focused field, which would shift its sheet. */
[style*='overflow: hidden'] {
  overflow: clip !important;
}
