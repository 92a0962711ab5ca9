// Each screen under the name of its route in navigation/routes.json.
export { LinkedDataScreen as LinkedData } from './account/LinkedDataScreen';
export { InboxScreen as Notifications } from './inbox/InboxScreen';
