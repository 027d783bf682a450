.reminder-list {
  max-height: 228px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
.reminder-list li {
  display: flex;
  align-items: center;
  gap: 10px;
}
.reminder-list.scheduled li {
  padding: 6px 0;
  border-top: 1px solid var(--field);
}

.reminder-list.delivered li {
  padding: 12px;
  border-radius: 20px;
  background: var(--field);
}
.reminder-list.delivered li + li {
  margin-top: 6px;
}
.reminder-list.delivered li::before {
  content: '';
  flex: none;
  width: 38px;
  height: 38px;
  border-radius: 9px;
  background: url('../../ios/Hanjul/Images.xcassets/AppIcon.appiconset/AppIcon.png') center / cover;
}
.reminder-list.delivered .reminder-title {
  font-family: Pretendard-SemiBold;
}
.reminder-list.delivered .control {
  background: var(--card);
}

.reminder-link {
  display: grid;
  flex: 1;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.reminder-link:active {
  opacity: 0.6;
}
.reminder-title {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
