/* The sizes are those of an iPhone that is 393 points wide. */
.wallpaper {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 16px 22px;
  margin: 0 -6px;
  padding: 18px 0;
  border-radius: 26px;
  background: linear-gradient(160deg, #58a5b5, #3d6a9f 60%, #3b437f);
}

.widget {
  box-sizing: border-box;
  display: flex;
  overflow: hidden;
  color: var(--primary);
  font-size: 15px;
  line-height: 1.3;
  letter-spacing: -0.2px;
  cursor: pointer;
}
.widget button {
  display: flex;
  align-items: center;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  letter-spacing: inherit;
  text-align: left;
  cursor: pointer;
}
.widget button:active {
  opacity: 0.6;
}
.widget strong {
  font-family: Pretendard-Bold;
  font-weight: normal;
}
.widget-title,
.widget-header strong {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.widget-row {
  display: flex;
  min-width: 0;
}
.widget-circle {
  box-sizing: border-box;
  display: grid;
  place-content: center;
  width: 20px;
  height: 20px;
  margin: 0 9px 0 16px;
  border: 1.25px solid var(--control);
  border-radius: 50%;
}
.completed .widget-circle {
  border: 0;
  background: var(--accent-fill);
  color: var(--background);
}
.completed .widget-title {
  color: var(--secondary);
  text-decoration: line-through;
}
.widget-link {
  flex: 1;
  gap: 4px;
  justify-content: space-between;
  min-width: 0;
}
.widget-label {
  flex: none;
  color: var(--secondary);
  font-size: 12px;
}

.widget.home {
  flex-direction: column;
  width: 158px;
  height: 158px;
  padding: 10px 0;
  border-radius: 22px;
  background: var(--background);
}
.widget.medium {
  width: 338px;
}
.widget-header {
  display: flex;
  align-items: center;
  gap: 6px;
  padding-left: 16px;
  color: var(--secondary);
  font-size: 13px;
}
.widget-header strong {
  color: var(--accent-text);
  font-size: 15px;
}
.widget-header button {
  flex: none;
  justify-content: center;
  width: 44px;
  height: 32px;
  margin-left: auto;
  color: var(--accent-fill);
}
.widget-rows {
  display: grid;
  flex: 1;
  grid-auto-flow: column;
  grid-auto-columns: minmax(0, 1fr);
  grid-template-rows: repeat(3, 1fr);
  font-size: 14px;
  padding-right: 16px;
}
.home .overdue {
  color: var(--danger);
}
.home .widget-message {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 0 16px;
  color: var(--secondary);
  font-size: 13px;
  text-align: center;
}

.wallpaper.lock-screen {
  --background: #24476b;
  --primary: #ffffffe6;
  --secondary: #ffffffb3;
  --control: var(--primary);
  --accent-fill: var(--secondary);
  justify-content: space-between;
  gap: 0;
  padding: 18px 26px;
  background: linear-gradient(160deg, #2c5b6a, #24426b 60%, #1f2650);
  color: var(--primary);
}
.lock-screen-clock {
  width: 100%;
  font: 76px/1.15 Pretendard-Bold;
  text-align: center;
}
.widget.inline {
  align-items: center;
  justify-content: center;
  gap: 6px;
  width: 100%;
  font: 17px Pretendard-SemiBold;
}
.widget.rectangular {
  flex-direction: column;
  justify-content: center;
  gap: 6px;
  width: 160px;
  height: 72px;
  font-family: Pretendard-SemiBold;
}
.rectangular .widget-circle {
  margin-left: 4px;
}
.rectangular .widget-link {
  flex-direction: column;
  align-items: start;
  gap: 0;
}
.rectangular .widget-label,
.rectangular .completed {
  font-family: Pretendard-Regular;
}
.rectangular .widget-label {
  font-size: 13px;
  white-space: nowrap;
}
.rectangular .widget-message {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 13px;
}
.widget.circular {
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: 72px;
  height: 72px;
  border-radius: 50%;
  background: #ffffff2e;
  font: 11px/1.1 Pretendard-SemiBold;
}
.circular strong {
  font-size: 22px;
}
