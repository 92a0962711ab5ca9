import { randomUUID } from 'node:crypto';
import { isForDirectorsOnly } from '#domain/notifications.js';
import { later } from '#domain/time.js';
import { StagedRows } from '../db/staged.js';
import { merged } from '../merged.js';

/** The audit log's name for a row of each table. */
const ENTITY_OF_TABLE = {
  adjustments: 'adjustment',
  auto_bids: 'autoBid',
  awards: 'award',
  billing_details: 'billing',
  bills: 'bill',
  claims: 'claim',
  companies: 'company',
  consignees: 'consignee',
  documents: 'document',
  drivers: 'driver',
  groups: 'group',
  invitations: 'invitation',
  invites: 'invite',
  job_costs: 'jobCost',
  month_sheets: 'monthSheet',
  payments: 'payment',
  products: 'product',
  quotes: 'quote',
  requests: 'request',
  sessions: 'session',
  transfers: 'transfer',
  transporter_links: 'link',
  trip_events: 'tripEvent',
  trucks: 'truck',
  users: 'user',
};

const pick = (row, keys) => Object.fromEntries(keys.map((key) => [key, row[key]]));

/**
 * All that one transaction will commit: rows, audit entries, notifications and events.
 * An `audit` argument is `{ action, subject?, companyId?, requestId? }`; the log that it goes to
 * is the actor's company's unless it names another.
 */
export class Unit {
  rows = new StagedRows();
  auditCount = 0;
  /** The user whose command is being run; null when the clock acts. */
  actor = null;
  #events = [];
  #signals = new Set();

  #config;

  constructor(tx, now, config) {
    this.#config = config;
    this.tx = tx;
    this.now = now;
  }

  create(table, values, audit) {
    const row = { id: randomUUID(), ...values };
    this.rows.insert(table, row);
    if (audit) this.audit(table, row.id, merged(audit, { after: { ...row } }));
    return row;
  }

  /** Changes the row in memory too, so that later steps of the transaction see it. */
  change(table, row, patch, audit) {
    if (audit) {
      const before = pick(row, Object.keys(patch));
      this.audit(table, row.id, merged(audit, { before, after: patch }));
    }
    this.rows.update(table, row.id, patch);
    return Object.assign(row, patch);
  }

  audit(table, entityId, { action, subject, companyId, requestId, before, after }) {
    const logOwner = companyId ?? this.actor.companyId;
    this.create('audit_entries', {
      companyId: logOwner,
      actorId: this.actor?.id,
      action,
      entity: ENTITY_OF_TABLE[table],
      entityId,
      requestId,
      subject,
      before,
      after,
      at: this.now,
    });
    this.auditCount += 1;
    this.signal(logOwner, 'audit.new');
  }

  notify(companyId, type, params, requestId = null) {
    const directorsOnly = isForDirectorsOnly(type);
    const notification = this.create('notifications', {
      companyId,
      directorsOnly,
      type,
      requestId,
      params,
      createdAt: this.now,
    });
    this.emit([companyId], { type: 'notification.new', requestId, directorsOnly, notification });
    return notification;
  }

  /** For the operator's gateway, if there is one. It goes only if it is still news when due. */
  queueMessage(values) {
    const { gateways, noticeDelay } = this.#config;
    if (!gateways.notice) return;
    this.create('messages', { ...values, dueAt: later(this.now, noticeDelay) });
  }

  emit(companyIds, event) {
    this.#events.push({ to: companyIds, ...event });
  }

  /** An event that only says "look again", sent once however often it is raised. */
  signal(companyId, type, { requestId, subject } = {}) {
    const key = `${companyId} ${type} ${requestId} ${subject}`;
    if (this.#signals.has(key)) return;
    this.#signals.add(key);
    this.emit([companyId], { type, requestId, subject });
  }

  companyChanged(subject, companyId = this.actor.companyId) {
    this.signal(companyId, 'company.changed', { subject });
  }

  flush(channel) {
    return Promise.all([...this.rows.flush(this.tx), channel.publish(this.tx, this.#events)]);
  }
}
