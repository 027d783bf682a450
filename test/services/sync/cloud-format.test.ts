import { decodeRecord, encodeRecord } from '@/services/sync/cloud-format';

const ID = '0b9c1f0e-6a52-4c1d-8f3e-2d7a5b4c9e10';
const BASE = `"id":"${ID}","updatedAt":1799629200000,"deletedAt":null`;

// Records of format version 1 exist in users' accounts, so these texts never change.
it.each([
  [
    'todos',
    'Todo',
    `"title":"우유 🥛","notes":null,"dueDate":"2027-01-12","dueTime":"15:00","timeAmbiguous":false,"completedAt":null,"tagIds":["${ID}"],"repeatRuleId":null,"reminderOffsetMin":15,"sortIndex":1,"createdAt":1799629200000`,
  ],
  ['subtasks', 'Subtask', `"todoId":"${ID}","title":"Step","done":true,"sortIndex":0`],
  ['tags', 'Tag', '"name":"장보기","colorIndex":2'],
  ['repeatRules', 'RepeatRule', '"kind":"weekdaySet","weekdays":[1,3,5]'],
] as const)('reads and writes version 1 of %s', (type, cloudType, fields) => {
  const payload = `{${BASE},${fields}}`;
  const cloudRecord = { id: `${cloudType}-${ID}`, type: cloudType, updatedAt: 1799629200000, version: 1, payload };
  expect(decodeRecord(type, cloudRecord)).toEqual(JSON.parse(payload));
  expect(encodeRecord(type, JSON.parse(payload))).toEqual(cloudRecord);
});
