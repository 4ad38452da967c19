import { getEntryPreview, searchJournalEntries } from './journal-search';

describe('searchJournalEntries', () => {
  const entry = { texts: ['You went to a Café.', 'I didn’t spill anything (yet)'] };

  it.each(['', 'cafe', "DIDN'T", 'spill café', '(yet'])('finds an entry for %j', (query) => {
    expect(searchJournalEntries([entry], query)).toEqual([entry]);
  });

  it('requires every word of the query', () => {
    expect(searchJournalEntries([entry], 'cafe giraffe')).toEqual([]);
  });
});

describe('getEntryPreview', () => {
  const entry = { texts: ['A summary.', 'one two three four five giraffe six'] };

  it('shows the first text for a blank query', () => {
    expect(getEntryPreview(entry, ' ')).toBe('A summary.');
  });

  it('starts shortly before the match', () => {
    expect(getEntryPreview(entry, 'Giraffe')).toBe('…three four five giraffe six');
  });
});
