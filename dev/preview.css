/* A phone picks the Chinese fallback font and its weight from the Inter file; a browser must be told. */
body {
  font-synthesis-weight: none;
}

body .font-regular {
  font-family: Inter_400Regular, 'PingFang TC', 'Noto Sans CJK TC', sans-serif;
  font-weight: 400;
}

body .font-semibold {
  font-family: Inter_600SemiBold, 'PingFang TC', 'Noto Sans CJK TC', sans-serif;
  font-weight: 600;
}

body .font-bold {
  font-family: Inter_700Bold, 'PingFang TC', 'Noto Sans CJK TC', sans-serif;
  font-weight: 700;
}

/* The field's frame shows focus, as it does on a phone. */
input:focus,
textarea:focus {
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
