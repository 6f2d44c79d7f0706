import * as dates from '../../../utils/dates';
import { formatDuration, parseDuration } from '../../../utils/duration';
import * as meetingForm from '../../../utils/meetingForm';

describe('duration', () => {
  const NINETY_MINUTES = [
    ...['90', ' 90 min ', '90 Minutes', '90m', '1:30', '01:30', '1h30', '1 hr. 30 mins.'],
    ...['1.5 hours', '1,5 h', '1 hour, 30 minutes', '1 hour and 30 minutes'],
  ];

  test.each(NINETY_MINUTES)('"%s" is 90 minutes', (text) => {
    expect(parseDuration(text)).toBe(90);
  });

  test.each(['', 'soon', '-30', '1.5', '2 days', 'h'])('"%s" is not a duration', (text) => {
    expect(parseDuration(text)).toBeNull();
  });

  test('every allowed duration parses back from its formatted text', () => {
    const durations = Array.from({ length: 716 }, (_, index) => index + 5);
    expect(durations.map(formatDuration).map(parseDuration)).toEqual(durations);
  });
});

describe('dates, on 2 March 2027 in Chicago', () => {
  test("an evening instant belongs to the device's day, not the UTC day", () => {
    expect(dates.toDay('2027-03-03T01:30:00Z')).toBe('2027-03-02');
  });

  test('adding a day crosses the 25-hour day of a clock change', () => {
    expect(dates.addDays('2027-11-07', 1)).toBe('2027-11-08');
  });

  test.each([
    ['2027-03-15', 'Mon 15 Mar'],
    ['2028-01-04', 'Tue 4 Jan 2028'],
  ])('%s is formatted as "%s"', (day, expected) => {
    expect(dates.formatMediumDate(day)).toBe(expected);
  });

  test.each([
    ['2027-03-02T10:00', '10:00–11:00 AM'],
    ['2027-03-02T11:30', '11:30 AM–12:30 PM'],
    ['2027-03-14T01:30', '1:30–3:30 AM'],
  ])('an hour from %s is "%s"', (startAt, expected) => {
    expect(dates.formatTimeRange({ startAt, durationMin: 60 })).toBe(expected);
  });

  test.each([
    ['open', '2027-03-01', true],
    ['open', '2027-03-02', false],
    ['open', null, false],
    ['done', '2027-03-01', false],
  ])('T7: with status %s and due date %s, isOverdue is %s', (status, dueDate, expected) => {
    expect(dates.isOverdue({ status, dueDate }, '2027-03-02')).toBe(expected);
  });
});

describe('meetingForm', () => {
  const initialValues = meetingForm.getMeetingValues({
    title: 'Council',
    startAt: '2027-03-10T01:00:00.000Z',
    durationMin: 90,
    location: 'Hall',
    meeting: { recurrence: 'monthly', monthlyBy: 'weekday', recurrenceUntil: '2027-12-31' },
  });

  test.each([
    ['08:20', '09:00'],
    ['23:20', '23:00'],
  ])('at %s, a new meeting defaults to %s today', (currentTime, time) => {
    jest.setSystemTime(new Date(`2027-03-02T${currentTime}`));
    expect(meetingForm.getNewMeetingValues()).toMatchObject({ date: '2027-03-02', time });
  });

  test.each([
    ['2027-03-09', ['On day 9', 'On the second Tuesday']],
    ['2027-02-23', ['On day 23', 'On the fourth Tuesday', 'On the last Tuesday']],
    ['2027-03-30', ['On day 30', 'On the last Tuesday']],
  ])('the monthly options for %s are %j', (day, expected) => {
    expect(meetingForm.getMonthlyOptions(day).map(({ label }) => label)).toEqual(expected);
  });

  test.each([
    [{ title: ' Council ', duration: '90' }, {}],
    [{ location: '' }, { location: null }],
    [{ date: '2027-03-30' }, { startAt: '2027-03-31T00:00:00.000Z' }],
    [{ monthlyBy: 'date' }, { monthlyBy: 'date' }],
    [{ recurrence: 'none' }, { recurrence: 'none', recurrenceUntil: null }],
  ])('the edit %j sends %j', (edit, expected) => {
    const values = { ...initialValues, ...edit };
    expect(meetingForm.getChangedFields(initialValues, values)).toEqual(expected);
  });

  test.each([
    ['title', ' '],
    ['date', '0027-03-09'],
    ['time', ''],
    ['duration', '4'],
    ['duration', '12 h 1'],
    ['recurrenceUntil', '2101-01-01'],
  ])('%s "%s" is an error on that field only', (field, value) => {
    const errors = meetingForm.validateMeetingValues({ ...initialValues, [field]: value });
    expect(Object.keys(errors).filter((name) => errors[name])).toEqual([field]);
  });
});
