.voice-form {
  display: flex;
  gap: 8px;
}
.voice-form input {
  flex: 1;
  min-width: 0;
}

.siri-card {
  display: grid;
  grid-template-columns: 26px minmax(0, 1fr);
  gap: 14px 12px;
  padding: 18px 20px;
  border-radius: 24px;
  background: var(--field);
  font-size: 17px;
  line-height: 26px;
  letter-spacing: -0.2px;
  overflow-wrap: anywhere;
}
.siri-card p {
  margin: 0;
}
.siri-card + .panel-note {
  margin-top: 10px;
  overflow-wrap: anywhere;
}
.siri-app-icon {
  height: 26px;
  border-radius: 6px;
  background: url('../../ios/Hanjul/Images.xcassets/AppIcon.appiconset/AppIcon.png') center / cover;
}
.siri-circle {
  box-sizing: border-box;
  height: 26px;
  border: 1.5px solid;
  border-radius: 50%;
}
.siri-title {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
.siri-details {
  display: flex;
  flex-wrap: wrap;
  gap: 0 10px;
  margin-top: 2px;
  color: var(--muted);
  font-size: 13px;
  line-height: 18px;
  letter-spacing: 0;
}
.siri-details > div {
  display: flex;
  align-items: center;
  gap: 3px;
}
