import { buildThreadRows } from './threadRows';

const MESSAGES = [
  ['other', '2027-01-08T23:59'],
  ['other', '2027-01-09T00:00'],
  ['other', '2027-01-09T00:01'],
  ['other', '2027-01-09T00:10'],
  ['own', '2027-01-09T00:10'],
  ['other', '2027-01-09T00:11'],
].map(([userId, createdAt], index) => ({ userId, createdAt, sequence: index + 1 }));

function listSequencesWith(flag: string, unreadAfter = Infinity) {
  const rows = buildThreadRows(MESSAGES, 'own', unreadAfter);
  return rows.filter((row) => row[flag]).map(({ message }) => message.sequence);
}

it('puts a date before the first message of each day', () => {
  expect(listSequencesWith('startsDay')).toEqual([1, 2]);
});

it('starts a group on a new day, after a pause and for a new sender', () => {
  expect(listSequencesWith('startsGroup')).toEqual([1, 2, 4, 5, 6]);
});

it('puts the unread divider before the first unread message of another member', () => {
  expect(listSequencesWith('startsUnread', 4)).toEqual([6]);
});
