import { Piscina } from 'piscina';
import { Refusal } from '#domain/errors.js';

const exported = await import(Piscina.workerData);

export default async function runExport({ name, input }) {
  try {
    return { result: await exported[name](input) };
  } catch (error) {
    // A thrown error loses its class and fields on the way to the other thread.
    if (error instanceof Refusal) return { refusal: error.toJSON() };
    throw error;
  }
}
