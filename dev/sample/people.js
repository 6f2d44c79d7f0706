const person = (login, displayName, role) => ({
  email: `${login}@stmarks.example`,
  displayName,
  role,
});

/** The staff of St Mark's, who are invented. */
export const PEOPLE = {
  ruth: person('ruth', 'Ruth Adeyemi', 'vicar (administrator)'),
  david: person('david', 'David Kim', 'parish manager'),
  joy: person('joy', 'Joy Mensah', 'director of music'),
  sam: person('sam', 'Sam O’Brien', 'youth worker'),
  margaret: person('margaret', 'Margaret Lindqvist', 'treasurer'),
  tomas: person('tomas', 'Tomás Herrera', 'churchwarden'),
};
