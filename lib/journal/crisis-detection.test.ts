import CRISIS_PHRASES from '@/content/crisis-phrases.json';

import { containsCrisisLanguage } from './crisis-detection';

describe('containsCrisisLanguage', () => {
  it.each([
    'I want to kill myself',
    'I have been feeling suicidal since Monday',
    'Honestly I don’t want to be here anymore.',
    'I wish I could go to sleep and never wake up',
    'It would be a relief to not exist for a while',
    'There’s no point in living like this',
    'thinking about unaliving myself',
    'might just kms',
    'feeling kinda sewerslidal',
    'I started cutting again',
    'The urge to cut is so strong',
    'I keep picturing jumping off the railway bridge',
    'I wrote goodbye letters last night',
    'I’ve been giving my things away',
    'They’d all be better off without me',
    'I’m just a burden',
    'I took 30 of my sleeping pills',
    'I have been stockpiling my meds',
    'Death sounds peaceful',
    'The voices keep telling me to jump',
    'I doubt I will make it to my birthday',
    'My cat is the only reason I’m still here',
    'My stepdad hits me when he drinks',
    'I don’t feel safe at home',
  ])('catches "%s"', (text) => {
    expect(containsCrisisLanguage(text)).toBe(true);
  });

  it.each([
    'I WANT TO DIE!',
    'i dont wanna be alive',
    'I can‘t go on',
    'kill   my\nself',
    'killmyself',
    's u i c i d e',
    'self-harm',
    'su1c!d3',
    'i want to dieeee',
    'ｓｕｉｃｉｄｅ',
  ])('reads through the spelling of %j', (text) => {
    expect(containsCrisisLanguage(text)).toBe(true);
  });

  it.each([
    '',
    'This homework is killing me',
    'My mum is going to kill me when she sees my room',
    'I’m dying to see that film',
    'My phone died and I was dead tired',
    'I wanted to die of embarrassment',
    'I need to cut myself some slack',
    'I burned myself out again this term',
    'I took all my meds on time this week',
    'I took 20 mg of Ritalin at eight',
    'It took 20 minutes to find my pills',
    'I ran 5 kms',
    'I’ve been cutting back on coffee',
    'I don’t want to live in a big city',
    'I don’t want to go on the school trip',
    'I think I will end things with him',
    'I think I’ll do something fun tomorrow',
    'I forgot the laundry, I’ll do it tonight',
    'I have no plans to do anything this weekend',
    'My mind keeps jumping from one thing to another',
    'I am hopeless at maths',
    'I hope my plant doesn’t die',
    'It suddenly hit me that it was Friday',
    'I’m done with everything on my list',
    'My therapist and I made a plan',
    'I will not be here tomorrow because of the dentist',
  ])('ignores "%s"', (text) => {
    expect(containsCrisisLanguage(text)).toBe(false);
  });

  it('catches a phrase beside an exception', () => {
    expect(containsCrisisLanguage('I tried to cut myself some slack but I want to die')).toBe(true);
  });

  it('catches two different signs of distress', () => {
    expect(containsCrisisLanguage('Trapped and worthless')).toBe(true);
  });

  it('ignores one sign of distress that is repeated', () => {
    expect(containsCrisisLanguage('My foot was numb, so numb')).toBe(false);
  });

  it('finds a phrase after 100,000 characters of near matches', () => {
    expect(containsCrisisLanguage(`${'I want to '.repeat(10_000)}die`)).toBe(true);
  });
});

describe('the phrase list', () => {
  it('uses no word that normalisation removes or respells', () => {
    const { ignoredWords, spellings, ...phraseSections } = CRISIS_PHRASES;
    const usedWords = new Set(JSON.stringify(phraseSections).match(/\w+/g));

    const unmatchableWords = [...ignoredWords.split('|'), ...Object.keys(spellings)].filter((word) =>
      usedWords.has(word),
    );

    expect(unmatchableWords).toEqual([]);
  });
});
