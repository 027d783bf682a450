export const en = {
  fieldLabel: 'Add a to-do',
  submit: 'Add',
  placeholder: {
    today: 'Tomorrow 3pm #work report',
    upcoming: 'Friday 7pm dinner',
    tags: '#groceries oat milk',
    tagList: 'Add to #{{name}}',
  },
  removeChip: 'Remove {{text}}',
  changeTime: 'Change to {{time}}',
  suggestedTag: 'Use #{{name}}',
  proChip: 'This repeat needs Pro',
  error: {
    empty: 'Add a few words about what to do.',
    tooLong: 'A title can have up to {{limit}} characters. This one has {{length}}.',
    lineTooLong: 'This line is too long to read. Keep it under {{limit}} characters.',
  },
  addedTo: 'Added to {{destination}}',
  addedWithoutDate: 'Added to Upcoming, with no date',
};

export const ko: typeof en = {
  fieldLabel: '할 일 추가',
  submit: '추가',
  placeholder: {
    today: '내일 오후 3시 #회사 보고서',
    upcoming: '금요일 저녁 7시 약속',
    tags: '#장보기 우유',
    tagList: '#{{name}}에 추가',
  },
  removeChip: '{{text}} 빼기',
  changeTime: '{{time}}, 시간 바꾸기',
  suggestedTag: '#{{name}} 태그 넣기',
  proChip: 'Pro에서 쓸 수 있는 반복이에요',
  error: {
    empty: '무엇을 할지도 적어 주세요.',
    tooLong: '제목은 {{limit}}자까지 쓸 수 있어요. 지금은 {{length}}자예요.',
    lineTooLong: '내용이 너무 길어요. {{limit}}자 안으로 줄여 주세요.',
  },
  addedTo: '{{destination}} 할 일로 추가했어요',
  addedWithoutDate: '예정 탭에 날짜 없이 추가했어요',
};
