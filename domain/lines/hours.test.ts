import * as fc from 'fast-check';
import { TIME_ZONES, WEEKDAYS } from './crisisLine';
import { getOpenStatus } from './hours';

const QUARTER_HOUR_MS = 15 * 60_000;
const OPEN = { kind: 'open' };

function createSchedule(days, opens, closes, timeZone = 'America/New_York') {
  return { timeZone, intervals: [{ days, opens, closes }] };
}

function createClosedStatus(timestamp) {
  return { kind: 'closed', nextOpening: new Date(timestamp) };
}

afterEach(() => jest.restoreAllMocks());

describe('getOpenStatus', () => {
  it('returns always for a 24/7 schedule', () => {
    expect(getOpenStatus('24/7', new Date())).toEqual({ kind: 'always' });
  });

  it('returns unknown for a null schedule', () => {
    expect(getOpenStatus(null, new Date())).toEqual({ kind: 'unknown' });
  });

  // 2027-01-11 is a Monday.
  it.each([
    ['before opening', '2027-01-11T09:59:59-08:00', createClosedStatus('2027-01-11T10:00-08:00')],
    ['at opening', '2027-01-11T10:00-08:00', OPEN],
    ['just before closing', '2027-01-11T17:59:59-08:00', OPEN],
    ['at closing', '2027-01-11T18:00-08:00', createClosedStatus('2027-01-12T10:00-08:00')],
    ['on Friday night', '2027-01-15T20:00-08:00', createClosedStatus('2027-01-18T10:00-08:00')],
    ['before daylight saving time', '2027-03-13T12:00-08:00', createClosedStatus('2027-03-15T10:00-07:00')],
    ['before standard time', '2027-11-06T12:00-07:00', createClosedStatus('2027-11-08T10:00-08:00')],
  ])('evaluates weekday hours %s', (_name, now, expectedStatus) => {
    const days = ['mon', 'tue', 'wed', 'thu', 'fri'];
    const schedule = createSchedule(days, '10:00', '18:00', 'America/Los_Angeles');

    expect(getOpenStatus(schedule, new Date(now))).toEqual(expectedStatus);
  });

  it.each([
    ['2027-01-16T23:00-05:00', OPEN],
    ['2027-01-17T00:30-05:00', OPEN],
    ['2027-01-17T04:00-05:00', createClosedStatus('2027-01-23T22:00-05:00')],
    ['2027-01-16T00:30-05:00', createClosedStatus('2027-01-16T22:00-05:00')],
  ])('evaluates an overnight Saturday interval at %s', (now, expectedStatus) => {
    expect(getOpenStatus(createSchedule(['sat'], '22:00', '04:00'), new Date(now))).toEqual(expectedStatus);
  });

  it('stays open until midnight when closes is 24:00', () => {
    const schedule = createSchedule(['mon'], '00:00', '24:00');

    expect(getOpenStatus(schedule, new Date('2027-01-11T23:59:59-05:00'))).toEqual(OPEN);
  });

  it('opens at the transition when daylight saving time skips the opening time', () => {
    const status = getOpenStatus(
      createSchedule(['sun'], '02:30', '06:00'),
      new Date('2027-03-14T01:00-05:00'),
    );

    expect(status).toEqual(createClosedStatus('2027-03-14T03:00-04:00'));
  });

  it('opens a week later when daylight saving time skips the whole interval', () => {
    const status = getOpenStatus(
      createSchedule(['sun'], '02:15', '02:45'),
      new Date('2027-03-07T12:00-05:00'),
    );

    expect(status).toEqual(createClosedStatus('2027-03-21T02:15-04:00'));
  });

  it('stays open during the repeated hour when standard time starts', () => {
    const status = getOpenStatus(
      createSchedule(['sun'], '01:30', '06:00'),
      new Date('2027-11-07T01:10-05:00'),
    );

    expect(status).toEqual(OPEN);
  });
});

describe('getOpenStatus with a platform date formatter', () => {
  const schedule = createSchedule(['mon'], '10:00', '18:00');
  const now = new Date('2027-01-11T00:30-05:00');

  function getStatusWithFormatter(format) {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => ({ format }));
    let status;
    // A new module instance has an empty formatter cache.
    jest.isolateModules(() => {
      status = jest.requireActual('./hours').getOpenStatus(schedule, now);
    });
    return status;
  }

  it.each([
    ['a 24-hour clock', { hourCycle: 'h23' }, ', '],
    ['midnight written as 24', { hourCycle: 'h24' }, ', '],
    ['"at" between date and time', { hourCycle: 'h12' }, ' at '],
  ])('reads %s', (_name, options, separator) => {
    const { timeZone } = schedule;
    const dateFormat = new Intl.DateTimeFormat('en-US', { timeZone });
    const timeFormat = new Intl.DateTimeFormat('en-US', { timeZone, timeStyle: 'short', ...options });

    const status = getStatusWithFormatter(
      (time) => dateFormat.format(time) + separator + timeFormat.format(time),
    );

    expect(status).toEqual(createClosedStatus('2027-01-11T10:00-05:00'));
  });

  it('returns unknown when the formatter throws', () => {
    const status = getStatusWithFormatter(() => {
      throw new RangeError('Invalid time zone');
    });

    expect(status).toEqual({ kind: 'unknown' });
  });

  it('returns unknown when the output is not a date', () => {
    expect(getStatusWithFormatter(() => 'Monday')).toEqual({ kind: 'unknown' });
  });
});

describe('getOpenStatus properties', () => {
  // The example tests cover interval boundaries from 01:00 to 02:59, which a transition repeats or skips.
  const timeOfDay = fc
    .tuple(fc.integer({ min: 3, max: 24 }), fc.constantFrom('00', '15', '30', '45'))
    .map(([hour, minute]) => `${String(hour % 24).padStart(2, '0')}:${minute}`);
  const interval = fc
    .record({ days: fc.subarray([...WEEKDAYS], { minLength: 1 }), opens: timeOfDay, closes: timeOfDay })
    .filter(({ opens, closes }) => opens !== closes);
  const schedule = fc.record({
    timeZone: fc.constantFrom(...TIME_ZONES),
    intervals: fc.array(interval, { minLength: 1, maxLength: 3 }),
  });
  const timestamp = fc
    .tuple(
      fc.constantFrom('2027-01-01', '2027-03-14', '2027-07-04', '2027-11-07'),
      fc.integer({ min: -3e8, max: 3e8 }),
    )
    .map(([date, offsetMs]) => Date.parse(date) + offsetMs);

  /** A reference implementation that compares the local weekday and time as text. */
  function createIsOpen({ timeZone, intervals }) {
    const options = { timeZone, weekday: 'short', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
    const formatter = new Intl.DateTimeFormat('en-US', options);
    return (time) => {
      const [day, clock] = formatter.format(time).toLowerCase().split(/,?\s/);
      const previousDay = WEEKDAYS.at(WEEKDAYS.indexOf(day) - 1);
      return intervals.some(({ days, opens, closes }) =>
        opens < closes
          ? days.includes(day) && opens <= clock && clock < closes
          : (days.includes(day) && opens <= clock) || (days.includes(previousDay) && clock < closes),
      );
    };
  }

  it('agrees with a scan of the local time in steps of 15 minutes', () => {
    fc.assert(
      fc.property(schedule, timestamp, (weeklySchedule, now) => {
        const isOpen = createIsOpen(weeklySchedule);
        let nextOpening = Math.ceil(now / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
        while (!isOpen(nextOpening)) {
          nextOpening += QUARTER_HOUR_MS;
        }

        expect(getOpenStatus(weeklySchedule, new Date(now))).toEqual(
          isOpen(now) ? OPEN : createClosedStatus(nextOpening),
        );
      }),
      { seed: 988, numRuns: 1000 },
    );
  });
});
