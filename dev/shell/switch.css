/* react-native-web draws a Material switch. These rules give it the shape of the one that iOS draws. */
.device div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

.device div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 16px !important;
}

.device div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin-inline-start: 2px !important;
  background-color: #fff !important;
}

.device div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-inline-start: -29px !important;
}
