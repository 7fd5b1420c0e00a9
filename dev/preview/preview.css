@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

body {
  margin: 0;
  background: #d9dae0;
  color: #111113;
  font:
    14px Inter-Medium,
    sans-serif;
}

#root {
  display: flex;
  gap: 40px;
  align-items: center;
  justify-content: center;
  height: 100dvh;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100dvh - 32px);
  overflow: hidden;
  border-radius: 48px;
  box-shadow:
    0 0 0 8px #111113,
    0 24px 60px rgb(0 0 0 / 30%);
}

/* Inverts against any screen, as the system bar follows the app's theme. */
.status-bar {
  position: absolute;
  inset: 16px 32px auto;
  z-index: 1;
  display: flex;
  justify-content: space-between;
  color: white;
  font: 15px Inter-SemiBold;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar span {
  display: flex;
  gap: 6px;
}

.panel {
  box-sizing: border-box;
  width: 300px;
  max-height: 100dvh;
  padding: 16px 4px;
  overflow-y: auto;
}
.panel h1 {
  margin: 0;
  font: 22px Inter-Bold;
}
.panel h2,
.panel summary {
  margin: 16px 0 8px;
  font: 15px Inter-SemiBold;
}
.panel label {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  min-height: 34px;
}
.panel select {
  width: 190px;
}
.panel button,
.panel select {
  padding: 6px 8px;
  border: 0;
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
}
.panel button {
  margin: 0 6px 6px 0;
  cursor: pointer;
}

.system-dialog {
  width: 240px;
  padding: 20px;
  border: 0;
  border-radius: 16px;
  text-align: center;
}
.system-dialog h2 {
  margin: 0;
  font: 17px Inter-SemiBold;
}
.system-dialog form {
  display: flex;
  gap: 8px;
}
.system-dialog button {
  flex: 1;
  min-height: 44px;
  border: 0;
  border-radius: 12px;
  background: #f2f2f7;
  font: 15px Inter-SemiBold;
}
.system-dialog button[value='confirm'] {
  color: #c4201a;
}

@media (max-width: 760px) {
  .phone {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
  .panel {
    display: none;
  }
}
/* react-native-web's switch is small and teal; draw the phone's instead. */
.phone div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
.phone div:has(> input[role='switch']:disabled) {
  opacity: 0.45;
}
.phone div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 16px !important;
}
.phone div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background: white !important;
}
.phone div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}

/* On a phone a covered screen or an inactive tab keeps its layout and is not
   drawn. React Navigation's web stack discards the first one's layout, so that
   a list whose rows measure 0 renders all of them, and keeps drawing the second. */
.phone div[aria-hidden='true'][style*='display: none'],
.phone div[style*='z-index: -1'] > div[aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}
