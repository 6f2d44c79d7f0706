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

export const TAB_ROUTES = [
  { name: 'Today', component: Today, path: '', title: 'Today', icon: 'sunny' },
  { name: 'Calendar', component: Calendar, path: 'calendar', title: 'Calendar', icon: 'calendar' },
  {
    name: 'ActionItems',
    component: ActionItems,
    path: 'action-items',
    title: 'Action Items',
    icon: 'checkbox',
  },
  { name: 'Search', component: Search, path: 'search', title: 'Search', icon: 'search' },
  { name: 'Templates', component: Templates, path: 'templates', title: 'Templates', icon: 'copy' },
];

export const PAGE_ROUTES = [
  { name: 'Meeting', component: Meeting, path: 'meetings/:occurrenceId', title: 'Meeting' },
  { name: 'Account', component: Account, path: 'account', title: 'Account' },
  { name: 'Team', component: Team, path: 'account/team', title: 'Team' },
  {
    name: 'DeletedMeetings',
    component: DeletedMeetings,
    path: 'account/deleted-meetings',
    title: 'Deleted meetings',
  },
  { name: 'NotFound', component: NotFound, path: '*', title: 'Page not found' },
];

/** Sheets over Meeting. `path` is relative to its URL. See withDetail for the other options. */
const MEETING_SHEETS = [
  {
    name: 'EditMeeting',
    component: EditMeeting,
    path: 'edit',
    title: 'Edit meeting',
    permission: 'editMeeting',
  },
  {
    name: 'HandOver',
    component: HandOver,
    path: 'hand-over',
    title: 'Hand over',
    permission: 'editMeeting',
  },
  {
    name: 'Participants',
    component: Participants,
    path: 'people',
    title: 'Participants',
    permission: 'readMeeting',
  },
  {
    name: 'Recap',
    component: Recap,
    path: 'recap',
    title: 'Recap and print',
    permission: 'readMeeting',
  },
  {
    name: 'SaveTemplate',
    component: SaveTemplate,
    path: 'save-template',
    title: 'Save agenda as template',
    permission: 'readMeeting',
  },
  {
    name: 'ApplyTemplate',
    component: ApplyTemplate,
    path: 'apply-template',
    title: 'Apply template',
    permission: 'editAgenda',
  },
  {
    name: 'AgendaItemEditor',
    component: AgendaItemEditor,
    path: 'agenda/:itemId',
    title: 'Rename item',
    permission: 'editAgenda',
    getItems: (detail) => detail.agenda,
  },
  {
    name: 'OutcomeEditor',
    component: OutcomeEditor,
    path: 'agenda/:itemId/outcome',
    title: 'Outcome',
    permission: 'editAgenda',
    getItems: (detail) => detail.agenda,
  },
  {
    name: 'ActionItemEditor',
    component: ActionItemEditor,
    path: 'action-item/:itemId?',
    title: 'Action item',
    permission: 'editActionItems',
    getItems: (detail) => [...detail.actionItems, ...detail.earlierActionItems],
  },
];

export const SHEET_ROUTES = [
  { name: 'NewMeeting', component: NewMeeting, path: 'new-meeting', title: 'New meeting' },
  {
    name: 'TemplateEditor',
    component: TemplateEditor,
    path: 'template/:templateId?',
    title: 'Template',
  },
  { name: 'AddPeople', component: AddPeople, path: 'account/team/add', title: 'Add people' },
  ...MEETING_SHEETS.map((sheet) => ({
    ...sheet,
    component: withDetail(sheet),
    path: `meetings/:occurrenceId/${sheet.path}`,
  })),
];
