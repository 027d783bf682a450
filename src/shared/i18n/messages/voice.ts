export const en = {
  today: 'today',
  tomorrow: 'tomorrow',
  dateAndTime: '{{date}} at {{time}}',
  added: 'Added for {{when}}.',
  addedWithTitle: 'Added “{{title}}” for {{when}}.',
  repeat: 'Repeat: {{repeat}}.',
  tags: 'Tagged {{tags}}.',
  repeatNeedsPro: 'That repeat needs Pro, so it won’t repeat.',
  titleError: {
    empty: 'I didn’t catch the to-do itself. What would you like to add?',
    tooLong: 'That’s too long for a to-do. What’s a shorter way to put it?',
  },
  permission: {
    denied: 'Reminders are off in system settings',
    notDetermined: 'To allow reminders, set one in Hanjul',
  },
};

export const ko: typeof en = {
  today: '오늘',
  tomorrow: '내일',
  dateAndTime: '{{date}} {{time}}',
  added: '{{when}} 할 일로 추가했어요.',
  addedWithTitle: '‘{{title}}’, {{when}} 할 일로 추가했어요.',
  repeat: '{{repeat}} 반복해요.',
  tags: '{{tags}} 태그를 붙였어요.',
  repeatNeedsPro: '이 반복은 Pro 기능이라 반복 없이 저장했어요.',
  titleError: {
    empty: '할 일 내용을 듣지 못했어요. 무엇을 추가할까요?',
    tooLong: '내용이 너무 길어요. 짧게 다시 말해 주시겠어요?',
  },
  permission: {
    denied: '시스템 설정에서 알림이 꺼져 있어요',
    notDetermined: '알림을 받으려면 한줄에서 알림을 설정해 주세요',
  },
};
