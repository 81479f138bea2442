/* Inter, where installed, is the nearest free match for a phone's system font. */
[dir="auto"]:not([style*="ionicons"]),
input,
textarea {
  font-family: Inter, system-ui, sans-serif !important;
}

input,
textarea {
  outline: none;
}

/* react-native-web ignores `thumbColor` on a switch that is on. */
div:has(> input[role="switch"]) > div:nth-of-type(2) {
  background-color: #fff !important;
}
