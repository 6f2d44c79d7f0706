const createPerson = (login, displayName, role) => ({
  email: `${login}@stmarks.example`,
  displayName,
  role,
});

/** The fictional staff of the sample church. */
export const PEOPLE = {
  ruth: createPerson('ruth', 'Ruth Adeyemi', 'vicar (administrator)'),
  david: createPerson('david', 'David Kim', 'parish manager'),
  joy: createPerson('joy', 'Joy Mensah', 'director of music'),
  sam: createPerson('sam', 'Sam O’Brien', 'youth worker'),
  margaret: createPerson('margaret', 'Margaret Lindqvist', 'treasurer'),
  tomas: createPerson('tomas', 'Tomás Herrera', 'churchwarden'),
};
