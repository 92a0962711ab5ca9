import express from 'express';
import { z } from 'zod';

import { StartupError } from './startupError.js';

const wholeNumber = (min, max) =>
  z.string().regex(/^\d+$/).transform(Number).pipe(z.number().min(min).max(max));

const webAddress = z.url({ protocol: /^https?$/ });

const callLimit = (fallback) =>
  wholeNumber(1, Number.MAX_SAFE_INTEGER).default(fallback).describe('a whole number, 1 or more');

function toTrustProxy(text) {
  if (/^(false|off)$/i.test(text)) return false;
  if (/^(true|on)$/i.test(text)) return true;
  return /^\d+$/.test(text) ? Number(text) : text;
}

function expressTakes(trustProxy) {
  try {
    express().set('trust proxy', trustProxy);
    return true;
  } catch {
    return false;
  }
}

const SETTINGS = z.object({
  PORT: wholeNumber(0, 65535).default(4000).describe('a whole number from 0 to 65535'),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  FREE_SPACE_FLOOR_MB: wholeNumber(0, 2 ** 32)
    .optional()
    .describe('a whole number of megabytes'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .optional()
    .describe('an address like postgres://user:password@host:5432/database'),
  PUBLIC_URL: webAddress
    .transform((url) => url.replace(/\/+$/, ''))
    .optional()
    .describe('an address that starts with https:// or http://'),
  TRUST_PROXY: z
    .string()
    .transform(toTrustProxy)
    .refine(expressTakes)
    .default(false)
    .describe('the number of proxies, their addresses (such as "loopback"), true or false'),
  JWT_SECRET: z.string().min(16).optional().describe('at least 16 characters long'),
  OTP_SENDER_URL: webAddress.optional().describe('an address that starts with https:// or http://'),
  GATEWAY_FILE: z.string().optional(),
  NOTICE_DELAY_SECONDS: wholeNumber(0, 86_400)
    .default(120)
    .describe('a whole number from 0 to 86400'),
  NOTICES_PER_COMPANY_PER_DAY: callLimit(500),
  ANDROID_APP: z
    .string()
    .regex(/^\w+(\.\w+)+([\s,]+([0-9a-f]{2}:){31}[0-9a-f]{2})+$/i)
    .transform((text) => text.split(/[\s,]+/))
    .optional()
    .describe("the app's package and its SHA-256 fingerprints, as in app.freightbidding,14:6D:…"),
  IOS_APP: z
    .string()
    .regex(/^[0-9A-Z]{10}(\.[\w-]+)+$/)
    .optional()
    .describe('the team id and the bundle identifier, as in ABCDE12345.app.freightbidding'),
  SIGN_UP: z.enum(['open', 'invited']).default('open').describe('open or invited'),
  NEW_NUMBER_CODES_PER_DAY: wholeNumber(0, Number.MAX_SAFE_INTEGER)
    .default(200)
    .describe('a whole number'),
  RATE_LIMIT_PER_MINUTE: callLimit(1200),
  SIGN_IN_LIMIT_PER_HOUR: callLimit(600),
});

/** An empty setting counts as not set. Errors never repeat a value, which may hold a password. */
export function readSettings(env) {
  const given = Object.keys(SETTINGS.shape).map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = SETTINGS.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const [name] = error.issues[0].path;
  throw new StartupError(`The setting ${name} must be ${SETTINGS.shape[name].description}.`);
}
