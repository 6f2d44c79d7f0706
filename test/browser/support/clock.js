export const TIME_ZONE = 'America/Chicago';

/** Every test starts on Tuesday 9 March 2027 at 08:00, on the server and in each browser. */
export const START_TIME = '2027-03-09T08:00:00-06:00';
