import addIcon from '../../../assets/icons/add.svg';
import arrowBackIosNewIcon from '../../../assets/icons/arrow_back_ios_new.svg';
import arrowForwardIcon from '../../../assets/icons/arrow_forward.svg';
import arrowUpwardIcon from '../../../assets/icons/arrow_upward.svg';
import backupIcon from '../../../assets/icons/backup.svg';
import bedtimeIcon from '../../../assets/icons/bedtime.svg';
import bedtimeFillIcon from '../../../assets/icons/bedtime-fill.svg';
import calendarMonthIcon from '../../../assets/icons/calendar_month.svg';
import calendarMonthFillIcon from '../../../assets/icons/calendar_month-fill.svg';
import calendarTodayIcon from '../../../assets/icons/calendar_today.svg';
import checkIcon from '../../../assets/icons/check.svg';
import checklistIcon from '../../../assets/icons/checklist.svg';
import chevronRightIcon from '../../../assets/icons/chevron_right.svg';
import closeIcon from '../../../assets/icons/close.svg';
import cloudDoneIcon from '../../../assets/icons/cloud_done.svg';
import cloudOffIcon from '../../../assets/icons/cloud_off.svg';
import cloudSyncIcon from '../../../assets/icons/cloud_sync.svg';
import cloudAlertIcon from '../../../assets/icons/cloud_alert.svg';
import deleteIcon from '../../../assets/icons/delete.svg';
import doneAllIcon from '../../../assets/icons/done_all.svg';
import downloadIcon from '../../../assets/icons/download.svg';
import dragHandleIcon from '../../../assets/icons/drag_handle.svg';
import editIcon from '../../../assets/icons/edit.svg';
import errorIcon from '../../../assets/icons/error.svg';
import historyIcon from '../../../assets/icons/history.svg';
import hourglassTopIcon from '../../../assets/icons/hourglass_top.svg';
import infoIcon from '../../../assets/icons/info.svg';
import keyboardArrowDownIcon from '../../../assets/icons/keyboard_arrow_down.svg';
import keyboardArrowUpIcon from '../../../assets/icons/keyboard_arrow_up.svg';
import lockFillIcon from '../../../assets/icons/lock-fill.svg';
import notesIcon from '../../../assets/icons/notes.svg';
import notificationsIcon from '../../../assets/icons/notifications.svg';
import notificationsOffIcon from '../../../assets/icons/notifications_off.svg';
import paletteFillIcon from '../../../assets/icons/palette-fill.svg';
import removeIcon from '../../../assets/icons/remove.svg';
import repeatIcon from '../../../assets/icons/repeat.svg';
import scheduleIcon from '../../../assets/icons/schedule.svg';
import sellIcon from '../../../assets/icons/sell.svg';
import sellFillIcon from '../../../assets/icons/sell-fill.svg';
import settingsIcon from '../../../assets/icons/settings.svg';
import shoppingBagIcon from '../../../assets/icons/shopping_bag.svg';
import sunnyIcon from '../../../assets/icons/sunny.svg';
import sunnyFillIcon from '../../../assets/icons/sunny-fill.svg';
import tagIcon from '../../../assets/icons/tag.svg';
import translateIcon from '../../../assets/icons/translate.svg';
import uploadIcon from '../../../assets/icons/upload.svg';
import wbTwilightIcon from '../../../assets/icons/wb_twilight.svg';
import widgetsFillIcon from '../../../assets/icons/widgets-fill.svg';

/** Material Symbols Rounded: weight 500, and 700 for the glyphs that are drawn small. */
export const ICONS = {
  add: addIcon,
  arrowBackIosNew: arrowBackIosNewIcon,
  arrowForward: arrowForwardIcon,
  arrowUpward: arrowUpwardIcon,
  backup: backupIcon,
  bedtime: bedtimeIcon,
  bedtimeFill: bedtimeFillIcon,
  calendarMonth: calendarMonthIcon,
  calendarMonthFill: calendarMonthFillIcon,
  calendarToday: calendarTodayIcon,
  check: checkIcon,
  checklist: checklistIcon,
  chevronRight: chevronRightIcon,
  close: closeIcon,
  cloudDone: cloudDoneIcon,
  cloudOff: cloudOffIcon,
  cloudSync: cloudSyncIcon,
  cloudAlert: cloudAlertIcon,
  delete: deleteIcon,
  doneAll: doneAllIcon,
  download: downloadIcon,
  dragHandle: dragHandleIcon,
  edit: editIcon,
  error: errorIcon,
  history: historyIcon,
  hourglassTop: hourglassTopIcon,
  info: infoIcon,
  keyboardArrowDown: keyboardArrowDownIcon,
  keyboardArrowUp: keyboardArrowUpIcon,
  lockFill: lockFillIcon,
  notes: notesIcon,
  notifications: notificationsIcon,
  notificationsOff: notificationsOffIcon,
  paletteFill: paletteFillIcon,
  remove: removeIcon,
  repeat: repeatIcon,
  schedule: scheduleIcon,
  sell: sellIcon,
  sellFill: sellFillIcon,
  settings: settingsIcon,
  shoppingBag: shoppingBagIcon,
  sunny: sunnyIcon,
  sunnyFill: sunnyFillIcon,
  tag: tagIcon,
  translate: translateIcon,
  upload: uploadIcon,
  wbTwilight: wbTwilightIcon,
  widgetsFill: widgetsFillIcon,
};

export type IconName = keyof typeof ICONS;
