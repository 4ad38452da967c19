/** The words in the sample members' records. */
import { ALL_WEEKDAYS } from '@/lib/habits/schedule';

export const SAMPLE_HABITS = [
  { name: 'Medicine', icon: 'medkit', weekdays: ALL_WEEKDAYS, checkTime: '08:12', checkRate: 0.96 },
  { name: 'Wake early', icon: 'alarm', weekdays: [1, 2, 3, 4, 5], checkTime: '07:05', checkRate: 0.85 },
  { name: 'Drink water', icon: 'water', weekdays: ALL_WEEKDAYS, checkTime: '11:30', checkRate: 0.8 },
  { name: 'Short walk', icon: 'walk', weekdays: ALL_WEEKDAYS, checkTime: '17:40', checkRate: 0.6 },
  { name: 'Read a page', icon: 'book', weekdays: ALL_WEEKDAYS, checkTime: '21:30', checkRate: 0.9 },
  { name: 'Stretch', icon: 'barbell', weekdays: ALL_WEEKDAYS, checkTime: '07:30', checkRate: 0.9 },
  { name: 'Feed the cat', icon: 'paw', weekdays: ALL_WEEKDAYS, checkTime: '07:45', checkRate: 1 },
  { name: 'Wind down', icon: 'bed', weekdays: ALL_WEEKDAYS, checkTime: '22:15', checkRate: 0.9 },
];

export const SAMPLE_OPEN_TASKS = [
  { title: 'Reply to school', dueInDays: 0, steps: [] },
  {
    title: 'Book the dentist',
    dueInDays: 0,
    steps: ['Check which days I’m free', 'Find the number', 'Make the call'],
  },
  { title: 'Return library books', dueInDays: 2, steps: [] },
  { title: 'Water the plants', dueInDays: null, steps: [] },
  { title: 'Sort the post', dueInDays: null, steps: [] },
];

export const SAMPLE_DONE_TASK_TITLES = [
  'Pay the phone bill',
  'Send the form back',
  'Take out the recycling',
  'Pick up the parcel',
  'Message Alex',
  'Buy bread and milk',
  'Change the sheets',
  'Order more tea',
];

export const SAMPLE_MOOD_NOTES = {
  1: ['Too much noise, too many tabs open.'],
  2: ['Stayed up scrolling. Foggy.', 'Lost my keys again and ran late.'],
  3: ['A bit of everything today.', 'Slow start, got going after lunch.'],
  4: ['Slept through for once. Coffee on the balcony.', 'A walk helped more than I expected.'],
  5: ['Finished the thing I’d been putting off!'],
};

export const SAMPLE_JOURNAL_TOPICS = [
  {
    userText: 'I put off one email all day, and then it took four minutes.',
    aiText: 'Starting is often the heaviest part. What helped you begin in the end?',
    summary: 'You noticed that starting the email was harder than writing it.',
  },
  {
    userText: 'Everything felt loud today. I hid in the kitchen for a bit.',
    aiText: 'That sounds tiring, and stepping away was a kind move. How do you feel now?',
    summary: 'The day felt loud, and you gave yourself a quiet break.',
  },
  {
    userText: 'I went for a walk with my sister and didn’t look at my phone once.',
    aiText: 'That sounds like a good stretch of time. What did you enjoy most?',
    summary: 'You enjoyed a phone-free walk with your sister.',
  },
  {
    userText: 'I lost track of time and was late again.',
    aiText: 'That’s a frustrating feeling. What was holding your attention just before?',
    summary: 'Time slipped away, and you thought about setting a leaving alarm.',
  },
  {
    userText: 'Cleared the whole kitchen table while a podcast played.',
    aiText: 'That’s a real win, and the podcast was a clever helper. How does the room feel now?',
    summary: 'A podcast helped you clear the kitchen table.',
  },
  {
    userText: 'I snapped at Alex and felt bad straight away.',
    aiText: 'Noticing so quickly shows how much you care. What did you need just then?',
    summary: 'You snapped when you were tired, and wanted to put it right.',
  },
  {
    userText: 'Three new ideas today and I want to start all of them.',
    aiText: 'What a lively day. Which one would you be gladdest to try first?',
    summary: 'You had three ideas and chose one to try first.',
  },
  {
    userText: 'Didn’t do much. Mostly rested.',
    aiText: 'Resting counts too. Was there a moment that felt good?',
    summary: 'You let yourself have a slow day.',
  },
];
