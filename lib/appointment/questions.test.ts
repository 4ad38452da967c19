import { parseQuestions, validateQuestions } from './questions';

it('reads one question from each line that is not blank', () => {
  expect(parseQuestions(' Sleep?\r\n\n  \nThe   dose? ')).toEqual(['Sleep?', 'The dose?']);
});

it.each([
  ['800 emoji', '😀'.repeat(800)],
  ['10 questions', 'Why?\n\n'.repeat(10)],
])('accepts %s', (_, text) => {
  expect(validateQuestions(text)).toBeNull();
});

it.each([
  ['801 characters', 'a'.repeat(801), /1 character over/],
  ['11 questions', 'Why?\n'.repeat(11), /room for 10 questions/],
])('rejects %s', (_, text, expectedMessage) => {
  expect(validateQuestions(text)).toMatch(expectedMessage);
});
