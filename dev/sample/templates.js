export const TEMPLATES = [
  {
    owner: 'ruth',
    name: 'Committee meeting',
    items: [
      'Opening prayer',
      'Apologies',
      'Minutes of the last meeting',
      'Matters arising',
      'Any other business',
      'Date of the next meeting',
    ],
  },
  {
    owner: 'ruth',
    name: 'One-to-one',
    items: ['How are you?', 'Since we last met', 'What is in the way?', 'Leave and training'],
  },
  {
    owner: 'ruth',
    name: 'Wedding preparation',
    items: ['Banns and paperwork', 'Readings and hymns', 'Flowers and bells', 'Rehearsal', 'Fees'],
  },
  {
    owner: 'joy',
    name: 'Festival service',
    items: ['Order of service', 'Choir and musicians', 'Readers', 'Stewards and seating'],
  },
];
