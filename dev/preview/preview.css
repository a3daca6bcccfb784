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

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #d9e0e8;
  font-family: Inter-Regular, sans-serif;
}

#root {
  display: flex;
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  background: #fff;
}

/* Phones draw no focus ring around a text field. */
input,
textarea {
  outline: none;
}

.picker-backdrop {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: flex-end;
  justify-content: center;
  background: rgb(15 23 42 / 45%);
}

.picker {
  display: grid;
  gap: 14px;
  box-sizing: border-box;
  width: 100%;
  max-width: 430px;
  padding: 20px;
  border-radius: 24px 24px 0 0;
  background: #fff;
}

.picker input {
  height: 48px;
  padding: 0 14px;
  border: 1px solid #e2e8f0;
  border-radius: 12px;
  background: #f8fafc;
  color: #1e293b;
  font: 15px Inter-Regular;
}

.device-notice {
  position: fixed;
  top: 8px;
  left: 50%;
  max-width: 340px;
  padding: 10px 14px;
  border-radius: 12px;
  background: #1e293b;
  color: #fff;
  font-size: 13px;
  overflow-wrap: anywhere;
  pointer-events: none;
  transform: translateX(-50%);
}

.push-banner {
  position: fixed;
  top: 4px;
  left: 50%;
  box-sizing: border-box;
  width: min(100% - 16px, 414px);
  padding: 8px 14px;
  border-radius: 16px;
  background: #1e293b;
  color: #fff;
  font-size: 12px;
  pointer-events: none;
  transform: translateX(-50%);
}

.push-banner a {
  display: block;
  width: fit-content;
  margin-bottom: 2px;
  font: 13px Inter-SemiBold;
  cursor: pointer;
  pointer-events: auto;
}

/* As in React Native, where nothing shrinks unless its style says so. */
svg {
  flex-shrink: 0;
}

/* react-native-web applies `thumbColor` only while a switch is off. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
