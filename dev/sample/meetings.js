/**
 * The sample church's meetings, placed around the day on which the sample is made.
 *
 *   people     the organiser first
 *   when       `inDays` counts from today to the next occurrence
 *   standing   the agenda items that repeat; the last one stays last
 *   next       what the next occurrence holds; `covered` counts its ticked items from the top
 *   past       what the earlier ones hold, latest first; all is ticked there but what is `left`
 *
 * An agenda item is a title, or [title, outcome]. An action item is [title, assignee, days from
 * today until it is due], where DONE means finished and no number means no date.
 */
export const DONE = 'done';

const staffMeeting = {
  title: 'Staff meeting',
  location: 'Parish office',
  people: ['ruth', 'david', 'joy', 'sam'],
  invited: ['curate@stmarks.example'],
  when: { recurrence: 'weekly', inDays: 0, time: '10:00', durationMin: 60 },
  standing: ['Opening prayer', 'Last Sunday in review', 'Pastoral visits'],
  next: {
    agenda: ['Lent course budget', 'Hall boiler quotes'],
    covered: 2,
    notes: {
      ruth: 'Ask whether the grant covers the second boiler quote.',
      david: 'Bring both quotes, and last winter’s gas bills.',
    },
    actions: [
      ['Send the rota', 'ruth', -1],
      ['Book the engineer', 'david', 7],
    ],
  },
  past: [
    {
      agenda: [['Community café opening hours', 'Open until 2 pm for a trial of six weeks.']],
      notes: { ruth: 'Sam is carrying a lot this term. Find time for a coffee.' },
      actions: [
        ['Print the new café posters', 'sam', 3],
        ['Tell the café volunteers', 'ruth', DONE],
      ],
    },
    {
      agenda: [['Welcome team', 'Two people on the door at each service.'], 'Website photographs'],
      left: ['Website photographs'],
      actions: [['Order name badges', 'david', DONE]],
    },
    {
      agenda: [['Food bank follow-up', 'The collection moves to the first Sunday of the month.']],
      actions: [['Write to the food bank', 'ruth', DONE]],
    },
    { cancelled: true },
    {
      agenda: [['Safeguarding training dates', 'Two evenings in the hall, a week apart.']],
      notes: { ruth: 'Check who is due for renewal before the dates go out.' },
      actions: [['Book the diocesan trainer', 'david', DONE]],
    },
    { agenda: ['Baptism enquiries', 'Notice sheet deadline'] },
    {
      agenda: [['Sound system', 'Replace both radio microphones, and keep the desk.']],
      actions: [['Buy two radio microphones', 'joy', DONE]],
    },
    { agenda: ['School assembly dates'], actions: [['Ring the head teacher', 'ruth', DONE]] },
    { agenda: [['Holiday cover', 'David takes the office phone; Joy locks up.']] },
    { agenda: ['Parish weekend away', 'Photocopier lease'], left: ['Photocopier lease'] },
    { agenda: ['Newcomers’ lunch'], actions: [['Invite the newcomers', 'ruth', DONE]] },
    { agenda: [['Home groups', 'A fourth group starts at the Herreras’.']] },
    { agenda: ['Plans for the term'] },
    { agenda: ['How we use this meeting'] },
  ],
};

const morningPrayer = {
  title: 'Morning prayer',
  location: 'Chapel',
  people: ['ruth', 'david', 'joy', 'sam'],
  when: { recurrence: 'weekly', inDays: 0, time: '08:30', durationMin: 20 },
  standing: ['Psalm and reading', 'Prayers for the parish'],
  next: { covered: 2 },
  past: [{}, {}, {}, {}],
};

const worshipPlanning = {
  title: 'Worship planning',
  location: 'Music room',
  people: ['joy', 'ruth', 'sam'],
  when: { recurrence: 'biweekly', inDays: 0, time: '14:00', durationMin: 45 },
  standing: ['Readings and themes', 'Hymns and songs', 'Readers and intercessors'],
  next: { agenda: ['Candlemas procession'], actions: [['Choose hymns for Candlemas', 'ruth', 1]] },
  past: [
    {
      agenda: [['All-age service', 'The youth group leads the prayers.']],
      actions: [['Rehearse the prayers with the youth group', 'sam', -4]],
    },
    { agenda: ['Organ tuning'], actions: [['Book the organ tuner', 'joy', DONE]] },
    { agenda: [['A new setting for Communion', 'The choir learns it first, then teaches it.']] },
  ],
};

const youthTeam = {
  title: 'Youth team check-in',
  location: 'Hall',
  people: ['sam', 'ruth'],
  when: { recurrence: 'biweekly', inDays: 1, time: '09:00', durationMin: 30 },
  standing: ['Helpers for the next two weeks'],
  next: { agenda: ['Summer camp deposits'] },
  past: [
    {
      agenda: [['Minibus hire', 'Share one with St Luke’s.']],
      actions: [['Collect the consent forms', 'sam', 9]],
    },
    { agenda: ['Confirmation group'] },
  ],
};

const buildingsGroup = {
  title: 'Buildings group',
  location: 'Hall',
  people: ['tomas', 'ruth', 'david'],
  when: { recurrence: 'biweekly', inDays: 5, time: '11:00', durationMin: 60 },
  standing: ['Repairs log', 'Health and safety', 'Hall bookings'],
  next: { agenda: ['North aisle roof survey', 'A ramp for the side door'] },
  past: [
    {
      agenda: [['Who holds keys', 'Recall every hall key, and issue them again by name.']],
      actions: [['Tidy the key register', 'ruth']],
    },
    { agenda: ['Gutters'], actions: [['Have the gutters cleared', 'tomas', DONE]] },
    { agenda: [['Fire alarm test', 'Every Monday at noon.']] },
  ],
};

const financeCommittee = {
  title: 'Finance committee',
  location: 'Library',
  people: ['ruth', 'margaret', 'tomas', 'david'],
  when: { recurrence: 'monthly', inDays: 5, time: '19:30', durationMin: 90 },
  standing: ['Minutes of the last meeting', 'Treasurer’s report', 'Giving', 'Any other business'],
  next: { agenda: ['Next year’s budget', 'Insurance renewal'] },
  past: [
    {
      agenda: [['Hall hire rates', 'Up by 5%, but not for community groups.']],
      notes: { ruth: 'Margaret would like to step down next year. Who could shadow her?' },
      actions: [
        ['Draft the Lent budget', 'ruth', 5],
        ['Get three insurance quotes', 'margaret', 4],
      ],
    },
    { agenda: ['Card reader'], actions: [['Set up the card reader', 'margaret', DONE]] },
    { agenda: [['Reserves policy', 'Hold three months of running costs.']] },
  ],
};

const weddingPreparation = {
  title: 'Wedding preparation: Amara and Luke',
  location: 'Vicarage',
  people: ['ruth', 'joy'],
  when: { recurrence: 'none', inDays: 9, time: '16:00', durationMin: 60 },
  standing: [],
  next: { agenda: ['Banns and paperwork', 'Readings and hymns', 'Rehearsal'] },
  past: [],
};

export const MEETINGS = [
  staffMeeting,
  morningPrayer,
  worshipPlanning,
  youthTeam,
  buildingsGroup,
  financeCommittee,
  weddingPreparation,
];
