import { nameOf } from './support/routes.js';

// Who may call each route. It is written out on purpose, and must not be derived from
// domain/access.js, which it checks. A new route needs a row here, and an example call in
// support/examples.js if it takes an id or a body.
//
//   Y  succeeds      -  403      ?  404, exactly as for a record that does not exist      !  401
//
// A record in the call belongs to the Director's company, or to the winner's. Where the last column
// is blank, the driver's link gets what nobody (No) gets.

/** The table's columns, under the one who owns the records on their side. */
export const SIDES = {
  director: {
    Di: 'director',
    'S+': 'staffWithPrices',
    'S-': 'staff',
    Ot: 'otherShipper',
    Re: 'removed',
    No: 'nobody',
  },
  winner: {
    Wi: 'winner',
    Co: 'colleague',
    Lo: 'loser',
    Bl: 'blocked',
    Un: 'uninvited',
    'D-': 'dispatcher',
    Dr: 'driver',
  },
};

const TABLE = `
                                  Di S+ S- Ot Re No   Wi Co Lo Bl Un D- Dr
GET /health                       Y  Y  Y  Y  Y  Y    Y  Y  Y  Y  Y  Y
GET /openapi.json                 Y  Y  Y  Y  Y  Y    Y  Y  Y  Y  Y  Y
POST /auth/otp/request            Y  Y  Y  Y  Y  Y    Y  Y  Y  Y  Y  Y
POST /auth/otp/verify             Y  Y  Y  Y  Y  Y    Y  Y  Y  Y  Y  Y
POST /auth/refresh                Y  Y  Y  Y  Y  Y    Y  Y  Y  Y  Y  Y

POST /auth/sign-out               Y  Y  Y  Y  !  !    Y  Y  Y  Y  Y  Y
POST /auth/sign-out-others        Y  Y  Y  Y  !  !    Y  Y  Y  Y  Y  Y
GET /me                           Y  Y  Y  Y  !  !    Y  Y  Y  Y  Y  Y
PATCH /me                         Y  Y  Y  Y  !  !    Y  Y  Y  Y  Y  Y
POST /me/phone                    Y  Y  Y  Y  !  !    Y  Y  Y  Y  Y  Y
DELETE /me                        Y  Y  Y  Y  !  !    Y  Y  Y  Y  Y  Y
GET /notifications                Y  Y  Y  Y  !  !    Y  Y  Y  Y  Y  Y
POST /notifications/read          Y  Y  Y  Y  !  !    Y  Y  Y  Y  Y  Y
POST /writes/settle               Y  Y  Y  Y  !  !    Y  Y  Y  Y  Y  Y
GET /places                       Y  Y  Y  Y  !  !    Y  Y  Y  Y  Y  Y

GET /request-choices              Y  -  -  Y  !  !    -  -  -  -  -  -
POST /requests                    Y  -  -  ?  !  !    -  -  -  -  -  -
PATCH /requests/:id               Y  -  -  ?  !  !    -  -  -  -  -  -
POST /requests/:id/cancel         Y  -  -  ?  !  !    -  -  -  -  -  -
POST /quotes/:id/set-aside        Y  -  -  ?  !  !    -  -  -  -  -  -
PUT /quotes/:id/offer             Y  -  -  ?  !  !    -  -  -  -  -  -
DELETE /quotes/:id/offer          Y  -  -  ?  !  !    -  -  -  -  -  -
POST /requests/:id/award          Y  -  -  ?  !  !    -  -  -  -  -  -
POST /requests/:id/award-trucks   Y  -  -  ?  !  !    -  -  -  -  -  -
POST /requests/:id/take-back      Y  -  -  ?  !  !    -  -  -  -  -  -
POST /requests/:id/deliver        Y  -  -  ?  !  !    -  -  -  -  -  -

POST /requests/:id/payments       Y  -  -  ?  !  !    -  -  -  -  -  -
POST /payments/:id/void           Y  -  -  ?  !  !    -  -  -  -  -  -
POST /requests/:id/adjustments    Y  -  -  ?  !  !    -  -  -  -  -  -
POST /requests/:id/refunds        Y  -  -  ?  !  !    -  -  -  -  -  -
GET /transfer-choices             Y  -  -  ?  !  !    -  -  -  -  -  -
POST /transfers                   Y  -  -  ?  !  !    -  -  -  -  -  -
POST /transfers/:id/void          Y  -  -  ?  !  !    -  -  -  -  -  -
POST /claims/:id/answer           Y  -  -  ?  !  !    -  -  -  -  -  -
PUT /month-sheet                  Y  -  -  Y  !  !    -  -  -  -  -  -

GET /team                         Y  -  -  Y  !  !    Y  Y  Y  Y  Y  Y
PATCH /team/:id                   Y  -  -  ?  !  !    Y  -  ?  ?  ?  -
POST /team/:id/hand-over          -  -  -  -  !  !    Y  -  ?  ?  ?  -
DELETE /team/:id                  Y  -  -  ?  !  !    Y  -  ?  ?  ?  -
POST /invites                     Y  Y  Y  Y  !  !    Y  -  Y  Y  Y  -
DELETE /invites/:id               Y  Y  Y  ?  !  !    Y  -  ?  ?  ?  -
GET /invites/preview              -  -  -  -  !  !    Y  Y  Y  Y  Y  Y
POST /invites/accept              -  -  -  -  !  !    Y  Y  Y  Y  Y  Y

GET /transporters                 Y  Y  Y  Y  !  !    -  -  -  -  -  -
GET /transporters/:id             Y  Y  Y  ?  !  !    -  -  -  -  -  -
PATCH /transporters/:id           Y  Y  Y  ?  !  !    -  -  -  -  -  -
GET /groups                       Y  Y  Y  Y  !  !    -  -  -  -  -  -
GET /groups/:id                   Y  Y  Y  ?  !  !    -  -  -  -  -  -
POST /groups                      Y  Y  Y  ?  !  !    -  -  -  -  -  -
PUT /groups/:id                   Y  Y  Y  ?  !  !    -  -  -  -  -  -
DELETE /groups/:id                Y  Y  Y  ?  !  !    -  -  -  -  -  -
GET /products                     Y  Y  Y  Y  !  !    -  -  -  -  -  -
GET /products/likely              Y  Y  Y  Y  !  !    -  -  -  -  -  -
POST /products                    Y  Y  Y  Y  !  !    -  -  -  -  -  -
PUT /products/:id                 Y  Y  Y  ?  !  !    -  -  -  -  -  -
POST /products/merge              Y  Y  Y  ?  !  !    -  -  -  -  -  -
GET /consignees                   Y  Y  Y  Y  !  !    -  -  -  -  -  -
GET /consignees/likely            Y  Y  Y  Y  !  !    -  -  -  -  -  -
POST /consignees                  Y  Y  Y  Y  !  !    -  -  -  -  -  -
PUT /consignees/:id               Y  Y  Y  ?  !  !    -  -  -  -  -  -
POST /imports/consignees          Y  Y  Y  Y  !  !    -  -  -  -  -  -
POST /imports/products            Y  Y  Y  Y  !  !    -  -  -  -  -  -
POST /imports/transporters        Y  Y  Y  Y  !  !    -  -  -  -  -  -
POST /consignees/merge            Y  Y  Y  ?  !  !    -  -  -  -  -  -

GET /requests                     Y  Y  Y  Y  !  !    Y  Y  Y  Y  Y  Y
GET /requests/:id                 Y  Y  Y  ?  !  !    Y  Y  Y  Y  ?  Y
GET /shipments                    Y  Y  Y  Y  !  !    -  -  -  -  -  -
GET /audit                        Y  Y  Y  Y  !  !    -  -  -  -  -  -
GET /analytics                    Y  Y  Y  Y  !  !    -  -  -  -  -  -

POST /requests/:id/documents      Y  Y  Y  ?  !  !    Y  Y  ?  ?  ?  Y
GET /documents/:id/file           Y  Y  Y  ?  !  !    Y  Y  ?  ?  ?  Y
PATCH /documents/:id              Y  Y  Y  ?  !  !    Y  Y  ?  ?  ?  Y
POST /documents/:id/remove        Y  Y  Y  ?  !  !    Y  Y  ?  ?  ?  Y

GET /payments                     Y  Y  -  Y  !  !    -  -  -  -  -  -
GET /payments/totals              Y  Y  -  Y  !  !    -  -  -  -  -  -
GET /month-sheet                  Y  Y  -  Y  !  !    -  -  -  -  -  -
GET /statements                   Y  Y  -  Y  !  !    Y  Y  Y  Y  Y  -
GET /statements/:id               Y  Y  -  ?  !  !    Y  Y  Y  Y  Y  -
GET /exports/loads                Y  Y  -  ?  !  !    Y  Y  Y  Y  Y  -
GET /exports/payments             Y  Y  -  ?  !  !    Y  Y  Y  Y  Y  -
GET /transfers                    Y  Y  -  Y  !  !    Y  Y  Y  Y  Y  -
GET /transfers/:id                Y  Y  -  ?  !  !    Y  Y  ?  ?  ?  -
GET /claims                       Y  Y  -  Y  !  !    Y  Y  Y  Y  Y  -
GET /bills                        Y  Y  -  Y  !  !    Y  Y  Y  Y  Y  -
GET /bills/:id                    Y  Y  -  ?  !  !    Y  Y  ?  ?  ?  -
GET /bills/:id/file               Y  Y  -  ?  !  !    Y  Y  ?  ?  ?  -
GET /billing                      Y  -  -  Y  !  !    Y  Y  Y  Y  Y  -
PUT /billing                      Y  -  -  Y  !  !    Y  Y  Y  Y  Y  -

GET /bill-choices                 -  -  -  -  !  !    Y  Y  Y  Y  Y  -
POST /bills                       -  -  -  -  !  !    Y  Y  ?  ?  ?  -
POST /bills/:id/cancel            -  -  -  -  !  !    Y  Y  ?  ?  ?  -
POST /transfers/:id/not-received  -  -  -  -  !  !    Y  Y  ?  ?  ?  -
DELETE /transfers/:id/not-received -  -  -  -  !  !    Y  Y  ?  ?  ?  -
POST /requests/:id/claims         -  -  -  -  !  !    Y  Y  ?  ?  ?  -
POST /claims/:id/withdraw         -  -  -  -  !  !    Y  Y  ?  ?  ?  -

GET /jobs                         -  -  -  -  !  !    Y  Y  Y  Y  Y  Y
GET /bids                         -  -  -  -  !  !    Y  Y  Y  Y  Y  -
GET /win-rates                    -  -  -  -  !  !    Y  Y  Y  Y  Y  -
GET /requests/:id/route           -  -  -  -  !  !    Y  Y  Y  Y  ?  -
PATCH /requests/:id/cost          -  -  -  -  !  !    Y  Y  ?  ?  ?  -
GET /margins                      -  -  -  -  !  !    Y  Y  Y  Y  Y  -
GET /money                        -  -  -  -  !  !    Y  Y  Y  Y  Y  -
GET /money/adjustments            -  -  -  -  !  !    Y  Y  Y  Y  Y  -
GET /earnings                     -  -  -  -  !  !    Y  Y  Y  Y  Y  -
POST /requests/:id/quotes         -  -  -  -  !  !    Y  Y  Y  Y  ?  -
POST /requests/:id/withdraw       -  -  -  -  !  !    Y  Y  Y  Y  ?  -
PUT /requests/:id/auto-bid        -  -  -  -  !  !    Y  Y  Y  Y  ?  -
DELETE /requests/:id/auto-bid     -  -  -  -  !  !    Y  Y  Y  Y  ?  -
POST /requests/:id/answer-offer   -  -  -  -  !  !    Y  Y  Y  Y  ?  -
POST /requests/:id/decline        -  -  -  -  !  !    Y  Y  Y  Y  ?  -
DELETE /requests/:id/decline      -  -  -  -  !  !    Y  Y  Y  Y  ?  -
POST /requests/:id/confirm        -  -  -  -  !  !    Y  Y  ?  ?  ?  Y
POST /requests/:id/back-out       -  -  -  -  !  !    Y  Y  ?  ?  ?  Y
PUT /requests/:id/assignment      -  -  -  -  !  !    Y  Y  ?  ?  ?  Y
POST /requests/:id/trip-events    -  -  -  -  !  !    Y  Y  ?  ?  ?  Y
PUT /requests/:id/position        -  -  -  -  !  !    Y  Y  ?  ?  ?  Y
POST /trip-events/:id/undo        Y  -  -  ?  !  !    Y  Y  ?  ?  ?  Y

PUT /requests/:id/driver-link     -  -  -  -  !  !    Y  Y  ?  ?  ?  Y
DELETE /requests/:id/driver-link  -  -  -  -  !  !    Y  Y  ?  ?  ?  Y
GET /driver/trip                  !  !  !  !  !  !    !  !  !  !  !  !  Y
POST /driver/trip-events          !  !  !  !  !  !    !  !  !  !  !  !  Y
POST /driver/trip-events/:id/undo !  !  !  !  !  !    !  !  !  !  !  !  Y
PUT /driver/position              !  !  !  !  !  !    !  !  !  !  !  !  Y
POST /driver/proof                !  !  !  !  !  !    !  !  !  !  !  !  Y

GET /fleet                        -  -  -  -  !  !    Y  Y  Y  Y  Y  Y
GET /trucks                       -  -  -  -  !  !    Y  Y  Y  Y  Y  Y
POST /imports/trucks              -  -  -  -  !  !    Y  Y  Y  Y  Y  Y
POST /imports/drivers             -  -  -  -  !  !    Y  Y  Y  Y  Y  Y
POST /trucks                      -  -  -  -  !  !    Y  Y  Y  Y  Y  Y
PUT /trucks/:id                   -  -  -  -  !  !    Y  Y  ?  ?  ?  Y
DELETE /trucks/:id                -  -  -  -  !  !    Y  Y  ?  ?  ?  Y
GET /drivers                      -  -  -  -  !  !    Y  Y  Y  Y  Y  Y
POST /drivers                     -  -  -  -  !  !    Y  Y  Y  Y  Y  Y
PUT /drivers/:id                  -  -  -  -  !  !    Y  Y  ?  ?  ?  Y
DELETE /drivers/:id               -  -  -  -  !  !    Y  Y  ?  ?  ?  Y
`;

const STATUS_OF_MARK = { Y: 200, '-': 403, '?': 404, '!': 401 };
const VIEWER_OF_COLUMN = { ...SIDES.director, ...SIDES.winner };

const [columns, ...rows] = TABLE.trim()
  .split(/\n+/)
  .map((line) => line.split(/ +/));

/** For each route's name, the status that each viewer gets. */
export const WHO_MAY_CALL = new Map(
  rows.map(([method, path, ...marks]) => [
    `${method} ${path}`,
    Object.fromEntries(
      columns.map((one, at) => [
        VIEWER_OF_COLUMN[one],
        STATUS_OF_MARK[marks[at] ?? marks[columns.indexOf('No')]],
      ]),
    ),
  ]),
);

/** Which of the Director and the winner may call the route, or else the driver. */
export function ownersOn(route) {
  const mayCall = (name) => WHO_MAY_CALL.get(nameOf(route))?.[name] === 200;
  const owners = Object.keys(SIDES).filter(mayCall);
  return owners.length > 0 ? owners : ['driver'].filter(mayCall);
}

/** The caller's access ends with these, so sending one again is refused. */
export const ONCE_ONLY = ['DELETE /me', 'POST /team/:id/hand-over'];

/** The only writes that leave no audit entry. */
export const NOT_AUDITED = [
  'POST /auth/otp/request',
  'POST /auth/refresh',
  'POST /notifications/read',
  'POST /writes/settle',
];
