import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hideAmounts } from '../typed/hideAmounts.js';

test('money in special instructions is blanked, however it is written', () => {
  for (const [typed, shown] of [
    ['Advance 35000 at gate 2', 'Advance ₹••• at gate 2'],
    ['Not above 1,35,000. Gate 2', 'Not above ₹•••. Gate 2'],
    ['Was 47391.25 last time', 'Was ₹••• last time'],
    ['Hamali Rs. 50 a bag, ₹90 or INR45', 'Hamali ₹••• a bag, ₹••• or ₹•••'],
    ['45k or 1.2 lakh or 45000/-', '₹•••k or ₹••• lakh or ₹•••/-'],
    ['2650 per tonne, 5.50/kg', '₹••• per tonne, ₹•••/kg'],
    ['भाड़ा ४५००० से ऊपर नहीं। गेट 204', 'भाड़ा ₹••• से ऊपर नहीं। गेट 204'],
    ['500 रुपये या 2 हज़ार', '₹••• रुपये या ₹••• हज़ार'],
    ['Advance thirty-five thousand at gate 2', 'Advance ₹••• at gate 2'],
    ['Not over one lakh twenty thousand', 'Not over ₹•••'],
    ['bhada paintis hazaar paanch sau tak', 'bhada ₹••• tak'],
    ['भाड़ा साढ़े चार हज़ार तक', 'भाड़ा ₹••• तक'],
  ]) {
    assert.equal(hideAmounts(typed), shown);
  }
});

test('weights, times, phones, order numbers and PINs stay', () => {
  for (const typed of [
    'Load 10,000 kg in 400 bags before 1800 hrs, 8.30 am at the latest',
    'Pay toll yourself and call 9800000001',
    'Freight is paid later. PO 48213, Indore 452001',
    'Two hundred cartons and nine thousand kg for the Saurashtra depot, near Sample Lakhani Mills',
    '70% advance. 32 ft only, 1,480 km',
  ]) {
    assert.equal(hideAmounts(typed), typed);
  }
});
