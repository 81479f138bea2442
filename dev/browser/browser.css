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

/* Gives react-native-web's switch (a track, a thumb and an input) the size of a phone's. */
div:has(> input[role="switch"]) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role="switch"]) > div:nth-of-type(1) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role="switch"]) > div:nth-of-type(2) {
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background-color: #fff !important;
}

div:has(> input[role="switch"]:checked) > div:nth-of-type(2) {
  left: 22px !important;
}
