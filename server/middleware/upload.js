import { promisify } from 'node:util';
import multer from 'multer';
import { Refusal } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';

const receive = promisify(
  multer({
    limits: { fileSize: LIMITS.paperBytes, files: 1, fields: 10, fieldSize: LIMITS.noteLength },
  }).single('file'),
);

/** Reads a multipart form into `req.body` and `req.file`. */
export const readUpload = (req, res) =>
  receive(req, res).catch((error) => {
    throw error.code === 'LIMIT_FILE_SIZE' ? error : new Refusal('malformed_request');
  });
