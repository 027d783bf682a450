@font-face {
  font-family: Pretendard-Regular;
  src: url('../../assets/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../../assets/fonts/Pretendard-SemiBold.otf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('../../assets/fonts/Pretendard-Bold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  font:
    14px/1.4 Pretendard-Regular,
    sans-serif;
  word-break: keep-all;
  -webkit-font-smoothing: antialiased;
}

.preview {
  --page: #e9eaec;
  --card: #ffffff;
  --field: #f2f2f3;
  --text: #161618;
  --muted: #6a6a70;
  box-sizing: border-box;
  display: flex;
  gap: 28px;
  height: 100%;
  padding: 24px;
  justify-content: safe center;
  overflow: auto;
  background: var(--page);
  color: var(--text);
}
.preview.dark {
  --page: #0a0a0b;
  --card: #222224;
  --field: #303033;
  --text: #f5f5f6;
  --muted: #a2a2a8;
  color-scheme: dark;
}
.preview.full-window {
  padding: 0;
  overflow: hidden;
}

.device {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  max-height: 100%;
  overflow: clip;
  border-radius: 48px;
  box-shadow:
    0 0 0 1px #8884,
    0 12px 40px #0002;
}
.full-window .device {
  border-radius: 0;
  box-shadow: none;
}
/* iOS draws no focus ring around a text field and no permanent scroll bar. */
.device input,
.device textarea {
  outline: none;
}
.device * {
  scrollbar-width: none;
}
.device textarea {
  field-sizing: content;
}
.status-bar {
  position: absolute;
  top: 20px;
  left: 48px;
  font: 17px Pretendard-SemiBold;
  pointer-events: none;
}
.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}
.closed-app {
  display: grid;
  flex: 1;
  place-content: center;
  gap: 12px;
  background: var(--card);
  color: var(--muted);
  text-align: center;
}

.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 12px;
  width: 400px;
  overflow-y: auto;
}
.panel-section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border-radius: 14px;
  background: var(--card);
}
.panel-section h2 {
  margin: 0;
  font: 15px Pretendard-SemiBold;
}
.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.panel-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.panel-note {
  margin: 0;
  color: var(--muted);
}
.control {
  box-sizing: border-box;
  height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: var(--field);
  color: var(--text);
  font: inherit;
}
button.control {
  cursor: pointer;
}
