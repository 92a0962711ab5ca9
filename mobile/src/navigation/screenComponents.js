import * as auth from '../screens/auth';
import * as common from '../screens/common';
import * as shipper from '../screens/shipper';
import * as transporter from '../screens/transporter';

const SIDES = { auth, common, shipper, transporter };

export const componentOf = (side, name) => SIDES[side][name];

// An installed app has all its screens.
export function fetchFirstScreen() {}
export function fetchScreensAhead() {}
