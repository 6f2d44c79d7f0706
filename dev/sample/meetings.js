/**
 * The sample church's meetings. Dates are relative to the day on which the database is seeded.
 *
 *   participants      keys of PEOPLE, the organiser first
 *   schedule          `inDays` is the offset of the next occurrence from today
 *   repeatingAgenda   titles of the agenda items that repeat; the last one is ordered last
 *   next              content of the next occurrence; its first `doneCount` agenda items are done
 *   past              content of earlier occurrences, latest first; all but `uncovered` is done
 */

const staffMeeting = {
  title: 'Staff meeting',
  location: 'Parish office',
  participants: ['ruth', 'david', 'joy', 'sam'],
  invitedEmails: ['curate@stmarks.example'],
  schedule: { recurrence: 'weekly', inDays: 0, time: '10:00', durationMin: 60 },
  repeatingAgenda: ['Opening prayer', 'Last Sunday in review', 'Pastoral visits'],
  next: {
    agenda: [{ title: 'Lent course budget' }, { title: 'Hall boiler quotes' }],
    doneCount: 2,
    notes: {
      ruth: 'Ask whether the grant covers the second boiler quote.',
      david: 'Bring both quotes, and last winter’s gas bills.',
    },
    actionItems: [
      { title: 'Send the rota', assignee: 'ruth', dueInDays: -1 },
      { title: 'Book the engineer', assignee: 'david', dueInDays: 7 },
    ],
  },
  past: [
    {
      agenda: [
        {
          title: 'Community café opening hours',
          outcome: 'Open until 2 pm for a trial of six weeks.',
        },
      ],
      notes: { ruth: 'Sam is carrying a lot this term. Find time for a coffee.' },
      actionItems: [
        { title: 'Print the new café posters', assignee: 'sam', dueInDays: 3 },
        { title: 'Tell the café volunteers', assignee: 'ruth', done: true },
      ],
    },
    {
      agenda: [
        { title: 'Welcome team', outcome: 'Two people on the door at each service.' },
        { title: 'Website photographs' },
      ],
      uncovered: ['Website photographs'],
      actionItems: [{ title: 'Order name badges', assignee: 'david', done: true }],
    },
    {
      agenda: [
        {
          title: 'Food bank follow-up',
          outcome: 'The collection moves to the first Sunday of the month.',
        },
      ],
      actionItems: [{ title: 'Write to the food bank', assignee: 'ruth', done: true }],
    },
    { cancelled: true },
    {
      agenda: [
        {
          title: 'Safeguarding training dates',
          outcome: 'Two evenings in the hall, a week apart.',
        },
      ],
      notes: { ruth: 'Check who is due for renewal before the dates go out.' },
      actionItems: [{ title: 'Book the diocesan trainer', assignee: 'david', done: true }],
    },
    { agenda: [{ title: 'Baptism enquiries' }, { title: 'Notice sheet deadline' }] },
    {
      agenda: [
        { title: 'Sound system', outcome: 'Replace both radio microphones, and keep the desk.' },
      ],
      actionItems: [{ title: 'Buy two radio microphones', assignee: 'joy', done: true }],
    },
    {
      agenda: [{ title: 'School assembly dates' }],
      actionItems: [{ title: 'Ring the head teacher', assignee: 'ruth', done: true }],
    },
    {
      agenda: [{ title: 'Holiday cover', outcome: 'David takes the office phone; Joy locks up.' }],
    },
    {
      agenda: [{ title: 'Parish weekend away' }, { title: 'Photocopier lease' }],
      uncovered: ['Photocopier lease'],
    },
    {
      agenda: [{ title: 'Newcomers’ lunch' }],
      actionItems: [{ title: 'Invite the newcomers', assignee: 'ruth', done: true }],
    },
    { agenda: [{ title: 'Home groups', outcome: 'A fourth group starts at the Herreras’.' }] },
    { agenda: [{ title: 'Plans for the term' }] },
    { agenda: [{ title: 'How we use this meeting' }] },
  ],
};

const morningPrayer = {
  title: 'Morning prayer',
  location: 'Chapel',
  participants: ['ruth', 'david', 'joy', 'sam'],
  schedule: { recurrence: 'weekly', inDays: 0, time: '08:30', durationMin: 20 },
  repeatingAgenda: ['Psalm and reading', 'Prayers for the parish'],
  next: { doneCount: 2 },
  past: [{}, {}, {}, {}],
};

const worshipPlanning = {
  title: 'Worship planning',
  location: 'Music room',
  participants: ['joy', 'ruth', 'sam'],
  schedule: { recurrence: 'biweekly', inDays: 0, time: '14:00', durationMin: 45 },
  repeatingAgenda: ['Readings and themes', 'Hymns and songs', 'Readers and intercessors'],
  next: {
    agenda: [{ title: 'Choir festival' }],
    actionItems: [{ title: 'Choose hymns for the baptism', assignee: 'ruth', dueInDays: 1 }],
  },
  past: [
    {
      agenda: [{ title: 'All-age service', outcome: 'The youth group leads the prayers.' }],
      actionItems: [
        { title: 'Rehearse the prayers with the youth group', assignee: 'sam', dueInDays: -4 },
      ],
    },
    {
      agenda: [{ title: 'Organ tuning' }],
      actionItems: [{ title: 'Book the organ tuner', assignee: 'joy', done: true }],
    },
    {
      agenda: [
        {
          title: 'A new setting for Communion',
          outcome: 'The choir learns it first, then teaches it.',
        },
      ],
    },
  ],
};

const youthTeam = {
  title: 'Youth team check-in',
  location: 'Hall',
  participants: ['sam', 'ruth'],
  schedule: { recurrence: 'biweekly', inDays: 1, time: '09:00', durationMin: 30 },
  repeatingAgenda: ['Helpers for the next two weeks'],
  next: { agenda: [{ title: 'Summer camp deposits' }] },
  past: [
    {
      agenda: [{ title: 'Minibus hire', outcome: 'Share one with St Luke’s.' }],
      actionItems: [{ title: 'Collect the consent forms', assignee: 'sam', dueInDays: 9 }],
    },
    { agenda: [{ title: 'Confirmation group' }] },
  ],
};

const buildingsGroup = {
  title: 'Buildings group',
  location: 'Hall',
  participants: ['tomas', 'ruth', 'david'],
  schedule: { recurrence: 'biweekly', inDays: 5, time: '11:00', durationMin: 60 },
  repeatingAgenda: ['Repairs log', 'Health and safety', 'Hall bookings'],
  next: { agenda: [{ title: 'North aisle roof survey' }, { title: 'A ramp for the side door' }] },
  past: [
    {
      agenda: [
        {
          title: 'Who holds keys',
          outcome: 'Recall every hall key, and issue them again by name.',
        },
      ],
      actionItems: [{ title: 'Tidy the key register', assignee: 'ruth' }],
    },
    {
      agenda: [{ title: 'Gutters' }],
      actionItems: [{ title: 'Have the gutters cleared', assignee: 'tomas', done: true }],
    },
    { agenda: [{ title: 'Fire alarm test', outcome: 'Every Monday at noon.' }] },
  ],
};

const financeCommittee = {
  title: 'Finance committee',
  location: 'Library',
  participants: ['ruth', 'margaret', 'tomas', 'david'],
  schedule: { recurrence: 'monthly', inDays: 5, time: '19:30', durationMin: 90 },
  repeatingAgenda: [
    'Minutes of the last meeting',
    'Treasurer’s report',
    'Giving',
    'Any other business',
  ],
  next: { agenda: [{ title: 'Next year’s budget' }, { title: 'Insurance renewal' }] },
  past: [
    {
      agenda: [{ title: 'Hall hire rates', outcome: 'Up by 5%, but not for community groups.' }],
      notes: { ruth: 'Margaret would like to step down next year. Who could shadow her?' },
      actionItems: [
        { title: 'Draft the Lent budget', assignee: 'ruth', dueInDays: 5 },
        { title: 'Get three insurance quotes', assignee: 'margaret', dueInDays: 4 },
      ],
    },
    {
      agenda: [{ title: 'Card reader' }],
      actionItems: [{ title: 'Set up the card reader', assignee: 'margaret', done: true }],
    },
    { agenda: [{ title: 'Reserves policy', outcome: 'Hold three months of running costs.' }] },
  ],
};

const weddingPreparation = {
  title: 'Wedding preparation: Amara and Luke',
  location: 'Vicarage',
  participants: ['ruth', 'joy'],
  schedule: { recurrence: 'none', inDays: 9, time: '16:00', durationMin: 60 },
  repeatingAgenda: [],
  next: {
    agenda: [
      { title: 'Banns and paperwork' },
      { title: 'Readings and hymns' },
      { title: 'Rehearsal' },
    ],
  },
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
