@font-face {
  font-family: Poppins-Regular;
  src: url(/assets/src/assets/fonts/Poppins-Regular.ttf);
}
@font-face {
  font-family: Poppins-Medium;
  src: url(/assets/src/assets/fonts/Poppins-Medium.ttf);
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url(/assets/src/assets/fonts/Poppins-SemiBold.ttf);
}
@font-face {
  font-family: Poppins-Bold;
  src: url(/assets/src/assets/fonts/Poppins-Bold.ttf);
}
@font-face {
  font-family: Ionicons;
  src: url(/assets/node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}
#root {
  display: flex;
  background: #2f398f;
}
* {
  scrollbar-width: none;
}
/* Keeps a focused input and its error clear of the header and the tab bar. */
input {
  scroll-margin: 100px;
}

input:focus {
  outline: none;
}

.picker {
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: 22px;
  background: #7878801f;
  font: 16px Poppins-Regular;
}
.picker-row {
  display: flex;
}

.pager {
  user-select: none;
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: auto hidden;
  scroll-snap-type: x mandatory;
}
.pager > div {
  display: flex;
  flex: 0 0 100%;
  flex-direction: column;
  min-width: 0;
  scroll-snap-align: start;
  scroll-snap-stop: always;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 8%;
  color: white;
  font: 14px Poppins-SemiBold;
}
.status-bar span {
  display: flex;
  align-items: center;
  gap: 5px;
}
.home-indicator {
  inset: auto 32% 8px;
  height: 5px;
  border-radius: 3px;
  background: CanvasText;
}

/* Draws a switch's track and thumb as on iOS. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
div:has(> input[role='switch']) > :first-child {
  height: 100%;
  border-radius: 16px !important;
}
div:has(+ input[role='switch']) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background: white !important;
}
div:has(+ input[role='switch']:checked) {
  left: 20px;
}
