import * as schemas from '#domain/schemas/account.js';
import { plain, write } from '../http/declare.js';
import { done, open } from '../views/allow.js';
import { tokens, user } from '../views/company.js';
import { closeAccount, closeInParts } from './closing.js';
import { changePhone, changeProfile } from './profile.js';
import { refresh, signOutElsewhere, signOutHere } from './sessions.js';

export const accountRoutes = [
  plain('POST /auth/otp/request', {
    summary: 'Send a sign-in code',
    permission: 'public',
    input: schemas.codeRequestSchema,
    run: (call) => call.app.frontDoor.requestCode(call),
    view: open('codeDelivery resendAfterSeconds'),
  }),
  plain('POST /auth/otp/verify', {
    summary: 'Sign in, or sign up with a company name or an invitation code',
    permission: 'public',
    input: schemas.signInSchema,
    run: (call) => call.app.frontDoor.verify(call),
    view: tokens,
  }),
  write('POST /auth/refresh', {
    summary: 'Exchange a refresh token for new tokens',
    permission: 'public',
    input: schemas.refreshSchema,
    audited: false,
    run: refresh,
    view: tokens,
  }),
  write('POST /auth/sign-out', {
    summary: 'End this sign-in',
    permission: 'useAccount',
    run: signOutHere,
    view: open('ended'),
  }),
  write('POST /auth/sign-out-others', {
    summary: 'End every other sign-in of yours',
    permission: 'useAccount',
    run: signOutElsewhere,
    view: open('ended'),
  }),
  plain('GET /me', {
    summary: 'The signed-in user',
    permission: 'useAccount',
    run: ({ viewer }) => viewer,
    view: user,
  }),
  write('PATCH /me', {
    summary: 'Change your name, language or push token, or (Director, owner) the company name',
    permission: 'useAccount',
    input: schemas.profileSchema,
    run: changeProfile,
    view: user,
  }),
  write('POST /me/phone', {
    summary: 'Change your phone number, with a sign-in code that was sent to the new one',
    permission: 'useAccount',
    input: schemas.newPhoneSchema,
    run: changePhone,
    view: user,
  }),
  write('DELETE /me', {
    summary: 'Close your account, and your company if you are its last member',
    permission: 'useAccount',
    inParts: closeInParts,
    run: closeAccount,
    view: done,
  }),
];
