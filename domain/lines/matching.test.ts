import * as fc from 'fast-check';
import { AUDIENCE_FLAGS, SITUATIONS } from '../enums';
import { createLifeline, createLine } from './__fixtures__/bundle';
import { findConcernLines, matchUrgentLines } from './matching';
import bundle from '@/content/directory-bundle.json';

const MONDAY_3_AM = new Date('2027-01-11T03:00-08:00');
const DAYTIME = {
  timeZone: 'America/Los_Angeles',
  intervals: [{ days: ['mon'], opens: '10:00', closes: '18:00' }],
};
const CLOSED = { call: DAYTIME, text: null, chat: null };
const UNKNOWN = { call: null, text: null, chat: null };

function getIds(lines) {
  return lines.map((line) => line.id);
}

function matchIds(lines, criteria = {}) {
  const result = matchUrgentLines(
    lines,
    { situation: 'suicidal', flags: [], stateCode: null, ...criteria },
    MONDAY_3_AM,
  );
  return { national: getIds(result.nationalLines), state: getIds(result.stateLines) };
}

describe('matchUrgentLines order', () => {
  it('lists open lines, then lines with unknown hours, then closed lines', () => {
    const lines = [
      createLine({ id: 'closed', audiences: ['youth'], schedules: CLOSED }),
      createLine({ id: 'unknown', schedules: UNKNOWN }),
      createLine({ id: 'open' }),
    ];

    expect(matchIds(lines, { flags: ['youth'] }).national).toEqual(['open', 'unknown', 'closed']);
  });

  it('treats a line as open when any channel is open', () => {
    const lines = [
      createLine({ id: 'unknown', schedules: UNKNOWN }),
      createLine({ id: 'text-open', sms: '55501', schedules: { ...CLOSED, text: '24/7' } }),
    ];

    expect(matchIds(lines).national).toEqual(['text-open', 'unknown']);
  });

  it("lists a line for the user's audience before a line for everyone", () => {
    const lines = [createLine({ id: 'all' }), createLine({ id: 'veteran', audiences: ['veteran'] })];

    expect(matchIds(lines, { flags: ['veteran'] }).national).toEqual(['veteran', 'all']);
  });

  it('lists crisis lines, then peer lines, then information lines', () => {
    const lines = ['information', 'peer', 'crisis'].map((category) => createLine({ id: category, category }));

    expect(matchIds(lines).national).toEqual(['crisis', 'peer', 'information']);
  });

  it('lists one line for each flag before a second line for any flag', () => {
    const lines = [
      createLine({ id: 'youth-1', audiences: ['youth'] }),
      createLine({ id: 'youth-2', audiences: ['youth'] }),
      createLine({ id: 'lgbtq', audiences: ['lgbtq'] }),
    ];

    expect(matchIds(lines, { flags: ['youth', 'lgbtq'] }).national).toEqual(['youth-1', 'lgbtq', 'youth-2']);
  });
});

describe('matchUrgentLines with the published bundle', () => {
  it.each([
    ['suicidal', [], ['988-lifeline', 'crisis-text-line']],
    ['suicidal', ['youth', 'lgbtq'], ['988-lifeline', 'trevor-project', 'youthline']],
    ['cantCope', ['youth', 'lgbtq'], ['988-lifeline', 'trevor-project', 'youthline']],
    ['selfHarm', ['lgbtq'], ['988-lifeline', 'trevor-project', 'crisis-text-line']],
    ['panic', ['veteran', 'youth', 'lgbtq'], ['988-lifeline', 'veterans-crisis-line', 'trevor-project']],
    ['cantCope', ['veteran'], ['988-lifeline', 'veterans-crisis-line', 'vet-center-call-center']],
    ['overdose', ['veteran', 'lgbtq'], ['poison-help', '988-lifeline', 'veterans-crisis-line']],
  ])('starts with the best open lines for %s and flags %j at 3 a.m.', (situation, flags, expectedIds) => {
    expect(matchIds(bundle.lines, { situation, flags }).national.slice(0, expectedIds.length)).toEqual(
      expectedIds,
    );
  });

  it('includes the Hawaii line for stateCode HI', () => {
    expect(matchIds(bundle.lines, { stateCode: 'HI' }).state).toContain('hi-cares');
  });

  it.each(['TX', null])('excludes the Hawaii line for stateCode %s', (stateCode) => {
    expect(Object.values(matchIds(bundle.lines, { stateCode })).flat()).not.toContain('hi-cares');
  });
});

describe('matchUrgentLines properties', () => {
  const lineFields = fc.record({
    category: fc.constantFrom('crisis', 'peer', 'information'),
    audiences: fc.subarray(['all', ...AUDIENCE_FLAGS], { minLength: 1 }),
    situations: fc.subarray([...SITUATIONS]),
    states: fc.subarray(['HI', 'TX']),
    schedules: fc.constantFrom(CLOSED, UNKNOWN, { ...UNKNOWN, call: '24/7' }),
  });
  const otherLines = fc
    .array(lineFields, { maxLength: 20, size: 'max' })
    .map((fields) => fields.map((field, index) => createLine({ ...field, id: `line-${index}` })));
  const criteria = fc.record({
    situation: fc.constantFrom(...SITUATIONS),
    flags: fc.shuffledSubarray([...AUDIENCE_FLAGS]),
    stateCode: fc.constantFrom('HI', 'TX', 'CO', null),
  });

  function assertProperty(predicate) {
    fc.assert(fc.property(otherLines, criteria, predicate), { seed: 988, numRuns: 300 });
  }

  it('lists 988 first even when its situations do not match', () => {
    assertProperty((lines, query) => {
      expect(matchIds([...lines, createLifeline({ situations: [] })], query).national[0]).toBe(
        '988-lifeline',
      );
    });
  });

  it('lists each line that matches situation, audience and state exactly once', () => {
    assertProperty((lines, query) => {
      const eligibleLines = lines
        .filter(({ situations }) => situations.includes(query.situation))
        .filter(({ audiences }) => audiences.some((audience) => ['all', ...query.flags].includes(audience)));
      const { national, state } = matchIds(lines, query);

      expect(national.sort()).toEqual(
        getIds(eligibleLines.filter(({ states }) => states.length === 0)).sort(),
      );
      expect(state.sort()).toEqual(
        getIds(eligibleLines.filter(({ states }) => states.includes(query.stateCode))).sort(),
      );
    });
  });

  it('lists closed lines last', () => {
    assertProperty((lines, query) => {
      const { nationalLines } = matchUrgentLines(lines, query, MONDAY_3_AM);
      const closedValues = nationalLines.map((line) => Number(line.schedules === CLOSED));

      expect(closedValues).toEqual([...closedValues].sort());
    });
  });

  it('does not depend on the order of flags', () => {
    assertProperty((lines, query) => {
      expect(matchIds(lines, { ...query, flags: [...query.flags].reverse() })).toEqual(
        matchIds(lines, query),
      );
    });
  });
});

describe('findConcernLines', () => {
  it('returns the lines that cover any requested concern', () => {
    const lines = ['grief', 'adhd', 'ptsd'].map((concern) =>
      createLine({ id: concern, concerns: [concern] }),
    );

    expect(getIds(findConcernLines(lines, ['ptsd', 'grief']))).toEqual(['grief', 'ptsd']);
  });

  it('excludes a state line', () => {
    expect(findConcernLines([createLine({ concerns: ['grief'], states: ['HI'] })], ['grief'])).toEqual([]);
  });
});
