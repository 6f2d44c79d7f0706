import { ActionItems } from './main/ActionItems';
import { Calendar } from './main/Calendar';
import { Search } from './main/Search';
import { Templates } from './main/Templates';
import { Today } from './main/Today';
import { Account } from './screens/Account';
import { ActionItemEditor } from './screens/ActionItemEditor';
import { AddPeople } from './screens/AddPeople';
import { AgendaItemEditor } from './screens/AgendaItemEditor';
import { ApplyTemplate } from './screens/ApplyTemplate';
import { DeletedMeetings } from './screens/DeletedMeetings';
import { EditMeeting } from './screens/EditMeeting';
import { HandOver } from './screens/HandOver';
import { Meeting } from './screens/Meeting';
import { NewMeeting } from './screens/NewMeeting';
import { NotFound } from './screens/NotFound';
import { OutcomeEditor } from './screens/OutcomeEditor';
import { Participants } from './screens/Participants';
import { Recap } from './screens/Recap';
import { SaveTemplate } from './screens/SaveTemplate';
import { Team } from './screens/Team';
import { TemplateEditor } from './screens/TemplateEditor';
import { withDetail } from './withDetail';

const createRoute = (name, component, path, title, icon) => ({
  name,
  component,
  path,
  title,
  icon,
});

/** A sheet over Meeting. Its component receives the Detail if the user has `permission`. */
const createMeetingSheet = (name, component, subpath, title, permission) =>
  createRoute(
    name,
    withDetail(component, { title, permission }),
    `meetings/:occurrenceId/${subpath}`,
    title,
  );

export const TAB_ROUTES = [
  createRoute('Today', Today, '', 'Today', 'sunny'),
  createRoute('Calendar', Calendar, 'calendar', 'Calendar', 'calendar'),
  createRoute('ActionItems', ActionItems, 'action-items', 'Action Items', 'checkbox'),
  createRoute('Search', Search, 'search', 'Search', 'search'),
  createRoute('Templates', Templates, 'templates', 'Templates', 'copy'),
];

export const PAGE_ROUTES = [
  createRoute('Meeting', Meeting, 'meetings/:occurrenceId', 'Meeting'),
  createRoute('Account', Account, 'account', 'Account'),
  createRoute('Team', Team, 'account/team', 'Team'),
  createRoute('DeletedMeetings', DeletedMeetings, 'account/deleted-meetings', 'Deleted meetings'),
  createRoute('NotFound', NotFound, '*', 'Page not found'),
];

// prettier-ignore
export const SHEET_ROUTES = [
  createRoute('NewMeeting', NewMeeting, 'new-meeting', 'New meeting'),
  createRoute('TemplateEditor', TemplateEditor, 'template/:templateId?', 'Template'),
  createRoute('AddPeople', AddPeople, 'account/team/add', 'Add people'),
  createMeetingSheet('EditMeeting', EditMeeting, 'edit', 'Edit meeting', 'editMeeting'),
  createMeetingSheet('HandOver', HandOver, 'hand-over', 'Hand over', 'editMeeting'),
  createMeetingSheet('Participants', Participants, 'people', 'Participants', 'readMeeting'),
  createMeetingSheet('Recap', Recap, 'recap', 'Recap and print', 'readMeeting'),
  createMeetingSheet('SaveTemplate', SaveTemplate, 'save-template', 'Save as template', 'readMeeting'),
  createMeetingSheet('ApplyTemplate', ApplyTemplate, 'apply-template', 'Apply template', 'editAgenda'),
  createMeetingSheet('AgendaItemEditor', AgendaItemEditor, 'agenda/:itemId', 'Rename item', 'editAgenda'),
  createMeetingSheet('OutcomeEditor', OutcomeEditor, 'agenda/:itemId/outcome', 'Outcome', 'editAgenda'),
  createMeetingSheet('ActionItemEditor', ActionItemEditor, 'action-item/:itemId?', 'Action item', 'editActionItems'),
];
