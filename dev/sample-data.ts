import { addDays, MS_PER_HOUR } from '@/domain/calendar';
import { combineChanges, type Changes } from '@/domain/changes';
import type { Moment } from '@/domain/clock';
import type { Locale } from '@/domain/formatter';
import type { Todo } from '@/domain/records';
import { getFirstOccurrence, type Repeat } from '@/domain/repeat';
import { createDataSet } from '../bench/data-set';
import { createRepeatRule, createSubtask, createTag, createTodo } from '../test/support/records';

export const DATA_SETS = ['sample', 'empty', 'long', 'large'] as const;
export type DataSet = (typeof DATA_SETS)[number];

type Translation = [en: string, ko: string];

const TAGS = {
  errands: { name: ['errands', '심부름'], colorIndex: 5 },
  friends: { name: ['friends', '친구'], colorIndex: 2 },
  groceries: { name: ['groceries', '장보기'], colorIndex: 6 },
  health: { name: ['health', '건강'], colorIndex: 4 },
  home: { name: ['home', '집'], colorIndex: 3 },
  work: { name: ['work', '회사'], colorIndex: 1 },
} satisfies Record<string, { name: Translation; colorIndex: number }>;

interface Sample extends Partial<Pick<Todo, 'dueTime' | 'reminderOffsetMin'>> {
  title: Translation;
  notes?: Translation;
  /** Days from today. A repeat moves the date on to its first occurrence. */
  dayOffset?: number;
  tags?: (keyof typeof TAGS)[];
  repeat?: Repeat;
  /** The first one is done. */
  subtasks?: Translation[];
  isCompleted?: boolean;
}

const SAMPLES: Sample[] = [
  { title: ['Return library books', '도서관 책 반납'], dayOffset: -1, tags: ['errands'] },
  {
    title: ['Team stand-up', '팀 스탠드업'],
    dayOffset: 0,
    dueTime: '10:00',
    repeat: { kind: 'weekdays' },
    tags: ['work'],
  },
  {
    title: ['Send the quarterly report', '분기 보고서 보내기'],
    notes: [
      'Use the December numbers. Finance wants it as a PDF.',
      '12월 실적 기준으로 작성. 재무팀에는 PDF로 보내기.',
    ],
    dayOffset: 0,
    dueTime: '15:00',
    tags: ['work'],
    subtasks: [
      ['Collect the numbers', '실적 모으기'],
      ['Write the summary', '요약 쓰기'],
      ['Proofread', '맞춤법 확인'],
    ],
  },
  { title: ['Call mom', '엄마한테 전화'], dayOffset: 0, dueTime: '21:00', reminderOffsetMin: 15 },
  { title: ['Buy oat milk', '귀리 우유 사기'], dayOffset: 0, tags: ['groceries'] },
  { title: ['Morning run', '아침 달리기'], dayOffset: 0, tags: ['health'], isCompleted: true },
  { title: ['Water the plants', '화분에 물 주기'], dayOffset: 0, tags: ['home'], isCompleted: true },
  { title: ['Dentist', '치과 예약'], dayOffset: 1, dueTime: '16:30', reminderOffsetMin: 30, tags: ['health'] },
  { title: ['Dinner with friends', '친구들과 저녁'], dayOffset: 4, dueTime: '19:00', tags: ['friends'] },
  { title: ['Pay rent', '월세 내기'], dayOffset: 1, repeat: { kind: 'monthlyDay', dayOfMonth: 31 }, tags: ['home'] },
  { title: ['Book a yearly check-up', '건강검진 예약'], dayOffset: 70, tags: ['health'] },
  { title: ['Renew passport', '여권 갱신'], dayOffset: 120, tags: ['errands'] },
  { title: ['Learn to make kimchi', '김치 담그는 법 배우기'] },
  { title: ['Fix the bike light', '자전거 전조등 고치기'], tags: ['home'] },
  { title: ['Eggs', '달걀'], tags: ['groceries'] },
  { title: ['Spring onions', '대파'], tags: ['groceries'] },
];

const LONG_SAMPLE: Sample = {
  title: [
    'Ask the building manager whether the parking permit covers the visitor spaces behind the east entrance, and what it costs to add a second car for the summer',
    '관리사무소에 주차권으로 동문 뒤쪽 방문자 구역도 쓸 수 있는지, 여름 동안 차량을 한 대 더 등록하면 비용이 얼마인지 물어보고 가족들에게 알려 주기',
  ],
  notes: [
    'https://example.com/residents/parking/permits-and-visitor-spaces?season=summer',
    '관리사무소는 평일 오전 9시부터 오후 6시까지 운영',
  ],
  dayOffset: -400,
  dueTime: '11:45',
  reminderOffsetMin: 60,
  tags: ['errands', 'friends', 'groceries', 'health', 'home', 'work'],
  repeat: { kind: 'monthlyLastWeekday', weekdays: [3] },
  subtasks: [
    [
      'Find the lease and the page that lists what the monthly fee includes',
      '임대 계약서에서 관리비에 포함된 항목이 적힌 쪽 찾아보기',
    ],
    ['Write down both number plates', '차량 번호 두 개 적어 두기'],
  ],
};

export function createSampleData(dataSet: DataSet, language: Locale['language'], now: Moment): Changes {
  switch (dataSet) {
    case 'empty':
      return {};
    case 'large':
      return createDataSet(10_000);
    case 'sample':
      return createRecords(SAMPLES, language, now);
    case 'long':
      return createRecords([LONG_SAMPLE, ...SAMPLES], language, now);
  }
}

function createRecords(samples: Sample[], language: Locale['language'], now: Moment): Changes {
  const translate = ([en, ko]: Translation): string => (language === 'ko' ? ko : en);
  const stamp = now.instant - MS_PER_HOUR;
  const tags = new Map(
    Object.entries(TAGS).map(([key, { name, colorIndex }]) => [
      key,
      createTag(translate(name), { colorIndex, updatedAt: stamp }),
    ]),
  );

  const todoChanges = samples.map((sample, index): Changes => {
    const rule = sample.repeat && { ...createRepeatRule(sample.repeat), updatedAt: stamp };
    const date = sample.dayOffset === undefined ? null : addDays(now.date, sample.dayOffset);
    const todo = createTodo({
      title: translate(sample.title),
      notes: sample.notes ? translate(sample.notes) : null,
      dueDate: date && rule ? getFirstOccurrence(rule, date) : date,
      dueTime: sample.dueTime ?? null,
      reminderOffsetMin: sample.reminderOffsetMin ?? null,
      completedAt: sample.isCompleted ? stamp - index : null,
      tagIds: (sample.tags ?? []).flatMap((key) => tags.get(key)?.id ?? []),
      repeatRuleId: rule?.id ?? null,
      sortIndex: index,
      createdAt: stamp,
      updatedAt: stamp,
    });
    const subtasks = (sample.subtasks ?? []).map((title, sortIndex) =>
      createSubtask(todo, { title: translate(title), done: sortIndex === 0, sortIndex, updatedAt: stamp }),
    );
    return { todos: [todo], subtasks, repeatRules: rule ? [rule] : [] };
  });
  return combineChanges({ tags: [...tags.values()] }, ...todoChanges);
}
