import type { CaseTables } from './parser-case';

export const KOREAN_SENTENCES: CaseTables = {
  'a copula leaves the title with its phrase': [
    { line: '마감은 금요일입니다', title: '마감은', date: '2027-01-15' },
    { line: '약속은 내일 오후 3시예요', title: '약속은', date: '2027-01-12', time: '15:00' },
    { line: '접수는 2월 19일까지입니다', title: '접수는', date: '2027-02-19' },
    { line: '월급날은 21일이야', title: '월급날은', date: '2027-01-21' },
  ],
  'a date or time as the subject': [
    { line: '내일이 마감', title: '마감', date: '2027-01-12' },
    { line: '내일 오후 3시가 좋아요', title: '좋아요', date: '2027-01-12', time: '15:00' },
  ],
  'a rejected date': [{ line: '내일 말고 모레 가자', title: '내일 말고 가자', date: '2027-01-13' }],
  'formal wording': [
    { line: '3월 15일자로 퇴사', title: '퇴사', date: '2027-03-15' },
    { line: '7월 1일부로 발령', title: '발령', date: '2027-07-01' },
    { line: '금일 내 처리', title: '처리', date: '2027-01-11' },
    { line: '영업일 기준 5일 이내 환불', title: '환불', date: '2027-01-18' },
    { line: '3일이 지나면 확인', title: '확인', date: '2027-01-14' },
    { line: '15시 30분 20초 발사', title: '발사', date: '2027-01-11', time: '15:30' },
  ],
  'translated wording': [
    { line: '2028년의 3월 5일 총회', title: '총회', date: '2028-03-05' },
    { line: '3월 5일, 2028년 총회', title: '총회', date: '2028-03-05' },
    { line: '다음 번 금요일 회식', title: '회식', date: '2027-01-15' },
    { line: '모든 화요일에 수영', title: '수영', date: '2027-01-12', repeat: { kind: 'weekly', weekdays: [2] } },
    { line: '매 저녁 산책', title: '산책', date: '2027-01-11', time: '19:00', repeat: { kind: 'daily' } },
  ],
  'a weekday after a date': [
    { line: '1월 22일, 금요일 발표', title: '발표', date: '2027-01-22' },
    { line: '발표 1/22 금', title: '발표', date: '2027-01-22' },
    { line: '1/22 금 오후 3시 발표', title: '발표', date: '2027-01-22', time: '15:00' },
    { line: '1/22 금 시세 확인', title: '금 시세 확인', date: '2027-01-22' },
  ],
  'a word that starts like a weekday or a time': [
    { line: '매주 화분 물 주기', title: '화분 물 주기', date: '2027-01-11', repeat: { kind: 'weekly', weekdays: [1] } },
    { line: '다음 주 수도 점검', title: '수도 점검', date: '2027-01-18' },
    { line: '내일 오후 4시짜리 표 사기', title: '오후 4시짜리 표 사기', date: '2027-01-12' },
    { line: '내일 오후 2시간 공부', title: '2시간 공부', date: '2027-01-12', time: '15:00' },
    { line: '매일 아침저녁 양치', title: '아침저녁 양치', date: '2027-01-11', repeat: { kind: 'daily' } },
  ],
  'loose spacing and particles': [
    { line: '매월 25일 마다 월세', title: '월세', date: '2027-01-25', repeat: { kind: 'monthlyDay', dayOfMonth: 25 } },
    { line: '주중에 매일 운동', title: '운동', date: '2027-01-11', repeat: { kind: 'weekdays' } },
    { line: '5시 넘어 전화', title: '전화', date: '2027-01-11', time: '17:00', ambiguous: true },
    { line: '주말 동안 책 정리', title: '책 정리', date: '2027-01-16' },
    { line: '2028년 12월 24 파티', title: '파티', date: '2028-12-24' },
  ],
};
