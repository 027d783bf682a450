export const en = {
  title: 'iCloud',
  sync: 'Sync',
  switchLabel: 'Sync with iCloud',
  syncedJustNow: 'Synced just now',
  syncedToday: 'Synced at {{time}}',
  syncedEarlier: 'Synced {{date}}, {{time}}',
  status: {
    off: 'Off',
    syncing: 'Syncing…',
    waiting: 'Waiting to sync',
    signedOut: 'Not signed in to iCloud',
    storageFull: 'iCloud storage is full',
    accountChanged: 'iCloud account changed',
    cloudDataDeleted: 'iCloud data was deleted',
    updateRequired: 'Hanjul needs an update',
  },
  explanation: {
    off: 'Your to-dos stay on this device. Turn on sync to have them on your other devices too.',
    waiting: 'Your changes are saved on this device and will sync as soon as iCloud can be reached.',
    signedOut: 'Your to-dos stay on this device. To sync them, sign in to iCloud in the Settings app.',
    storageFull: 'Your changes are saved on this device. Free up iCloud storage in the Settings app to sync them.',
    accountChanged: 'Sync is paused. Nothing is uploaded to this account until you say so.',
    cloudDataDeleted: 'Sync is paused. Your to-dos are still on this device.',
    updateRequired: 'Some to-dos were changed in a newer version of Hanjul. Update the app to sync them.',
  },
  hintLabel: '{{status}}. Show sync options',
  ok: 'OK',
  turnOff: 'Turn off sync',
  resume: 'Resume sync…',
  confirmation: {
    accountChanged: {
      title: 'Sync with this account?',
      message:
        'This device is now signed in to a different iCloud account. The to-dos on this device will be uploaded to it and combined with any that are already there.',
      confirm: 'Upload and combine',
    },
    cloudDataDeleted: {
      title: 'Upload your to-dos again?',
      message:
        'Hanjul’s data was deleted from iCloud. Your to-dos are still on this device, and syncing will put them back in iCloud.',
      confirm: 'Upload again',
    },
  },
};

export const ko: typeof en = {
  title: 'iCloud',
  sync: '동기화',
  switchLabel: 'iCloud 동기화',
  syncedJustNow: '방금 동기화했어요',
  syncedToday: '{{time}}에 동기화했어요',
  syncedEarlier: '{{date}} {{time}}에 동기화했어요',
  status: {
    off: '꺼짐',
    syncing: '동기화 중…',
    waiting: '동기화 대기 중',
    signedOut: 'iCloud 로그인이 필요해요',
    storageFull: 'iCloud 저장 공간이 부족해요',
    accountChanged: 'iCloud 계정이 바뀌었어요',
    cloudDataDeleted: 'iCloud 데이터가 삭제됐어요',
    updateRequired: '앱 업데이트가 필요해요',
  },
  explanation: {
    off: '할 일이 이 기기에만 저장돼요. 동기화를 켜면 다른 기기에서도 볼 수 있어요.',
    waiting: '변경 사항은 이 기기에 저장되어 있어요. iCloud에 연결되면 바로 동기화할게요.',
    signedOut: '할 일은 이 기기에 그대로 있어요. 동기화하려면 설정 앱에서 iCloud에 로그인해 주세요.',
    storageFull: '변경 사항은 이 기기에 저장되어 있어요. 설정 앱에서 iCloud 저장 공간을 확보해 주세요.',
    accountChanged: '동기화를 잠시 멈췄어요. 확인하기 전에는 이 계정에 아무것도 올리지 않아요.',
    cloudDataDeleted: '동기화를 잠시 멈췄어요. 할 일은 이 기기에 그대로 있어요.',
    updateRequired: '최신 버전의 한줄에서 바꾼 할 일이 있어요. 앱을 업데이트하면 함께 동기화돼요.',
  },
  hintLabel: '{{status}}. 동기화 옵션 보기',
  ok: '확인',
  turnOff: '동기화 끄기',
  resume: '동기화 다시 시작…',
  confirmation: {
    accountChanged: {
      title: '이 계정과 동기화할까요?',
      message:
        '이 기기가 다른 iCloud 계정에 로그인되어 있어요. 이 기기의 할 일을 그 계정에 올리고, 계정에 있던 할 일과 합쳐요.',
      confirm: '올리고 합치기',
    },
    cloudDataDeleted: {
      title: '할 일을 다시 올릴까요?',
      message: 'iCloud에서 한줄의 데이터가 삭제됐어요. 동기화하면 이 기기에 남아 있는 할 일을 iCloud에 다시 올려요.',
      confirm: '다시 올리기',
    },
  },
};
