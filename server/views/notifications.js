import { allow, everyone, open, priceAccess } from './allow.js';
import { place } from './company.js';

const params = allow(
  [
    everyone,
    'number companyName actorId actorName phone changed rank kind status declineReason cancelCause quoteCount',
    { pickup: place, drop: place },
  ],
  [priceAccess, '₹amount reason transferId billId transporterId'],
);

export const notification = open('id seq type requestId createdAt read', { params });
