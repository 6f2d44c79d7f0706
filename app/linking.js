import { getStateFromPath } from '@react-navigation/native';
import { PAGE_ROUTES, SHEET_ROUTES, TAB_ROUTES } from './routes';

const mapPaths = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Inserts Meeting beneath a deep-linked meeting sheet, so that closing the sheet shows it. */
function getStateWithMeeting(path, config) {
  const state = getStateFromPath(path, config);
  const topRoute = state?.routes.at(-1);
  const occurrenceId = topRoute?.params?.occurrenceId;
  if (!occurrenceId || topRoute.name === 'Meeting') return state;
  const routes = [{ name: 'Tabs' }, { name: 'Meeting', params: { occurrenceId } }, topRoute];
  return { index: routes.length - 1, routes };
}

export const linking = {
  prefixes: ['vestry://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: mapPaths(TAB_ROUTES) },
      ...mapPaths([...PAGE_ROUTES, ...SHEET_ROUTES]),
    },
  },
  getStateFromPath: getStateWithMeeting,
};
