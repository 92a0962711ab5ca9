import * as z from 'zod';
import { id, page } from '#domain/schemas/fields.js';
import { read, write } from '../http/declare.js';
import { listOf, open } from '../views/allow.js';
import { notification } from '../views/notifications.js';
import { listNotifications, markRead } from './inbox.js';

export const routes = [
  read('GET /notifications', {
    summary: 'Your inbox, newest first; with `brief`, without amounts',
    permission: 'useAccount',
    input: page.extend({ brief: z.stringbool().optional() }),
    run: listNotifications,
    view: listOf(notification),
  }),
  write('POST /notifications/read', {
    summary: 'Mark your inbox read, up to a `seq` or all of it, or only the news of one request',
    permission: 'useAccount',
    input: z.object({ upTo: z.int().min(0).optional(), topicId: id.optional() }),
    audited: false,
    run: markRead,
    view: open('unreadCount unreadIds'),
  }),
];
