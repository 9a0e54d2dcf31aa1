import fc from 'fast-check';
import {
  addToQuantity,
  conflictChoices,
  historyEntryOf,
  setQuantity,
  settleConflict,
  undoCount,
} from './countEdits.js';
import { blankRecord, editRecord } from './edits.js';
import { countsOf } from './lineCounts.js';
import { mergeRecord, mergeSettings } from './merge.js';

const at = (time, deviceId = 'a') => ({ deviceId, now: () => time });
const mergeLines = (stored, pushed) =>
  mergeRecord('countLines', stored, pushed);

test('each field takes its later edit, in either order of arrival', () => {
  const item = editRecord(
    'items',
    blankRecord({ id: 'x' }),
    { name: 'Tea', price: 1 },
    at(10),
  );
  const renamed = editRecord('items', item, { name: 'Chai', price: 2 }, at(20));
  const repriced = editRecord('items', item, { price: null }, at(30, 'b'));
  for (const versions of [
    [renamed, repriced],
    [repriced, renamed],
  ]) {
    expect(mergeRecord('items', ...versions)).toMatchObject({
      name: 'Chai',
      price: null,
      createdAt: 10,
      updatedAt: 30,
      stamps: { name: renamed.stamps.name, price: repriced.stamps.price },
    });
  }
});

test('a field left blank at creation beats nothing', () => {
  const create = (values, clock) =>
    editRecord('items', blankRecord({ id: 'x' }), values, clock);
  expect(
    mergeRecord(
      'items',
      create({ price: 5 }, at(1)),
      create({ price: null }, at(2, 'b')),
    ).price,
  ).toBe(5);
});

test('the later currency wins, in either order of arrival', () => {
  const older = { currencyCode: 'USD', stamp: '000000000000001.b' };
  const newer = { currencyCode: 'CLP', stamp: '000000000000002.a' };
  expect([
    mergeSettings(older, newer),
    mergeSettings(newer, older),
    mergeSettings(undefined, newer),
  ]).toEqual([newer, newer, newer]);
});

test('a version of a line that arrives again changes nothing, and a restored server catches up', () => {
  const step = fc.tuple(
    fc.constantFrom(
      'set',
      'add',
      'remove',
      'undo',
      'settle',
      'sync',
      'sync',
      'push',
    ),
    fc.nat(2),
    fc.nat(3),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: 'max' }), steps => {
      const phones = [...'abc'].map(id => ({
        id,
        line: blankRecord({ quantity: 0 }),
        history: [],
      }));
      const pushed = [];
      const backups = [];
      steps.forEach(([kind, index, n], time) => {
        const phone = phones[index];
        const { line, history } = phone;
        const clock = at(time + 1, phone.id);
        const change = edited => {
          history.push(historyEntryOf(kind, line, edited));
          phone.line = edited;
        };
        if (kind === 'set' || kind === 'remove') {
          change(setQuantity(line, kind === 'set' ? n : null, null, clock));
        } else if (kind === 'add') {
          change(addToQuantity(line, n, null, clock));
        } else if (kind === 'settle' && line.otherCounts) {
          change(settleConflict(line, conflictChoices(line).sum, clock));
        } else if (kind === 'undo' && history.length) {
          phone.line = undoCount(line, history.pop(), clock) ?? line;
        } else if ((kind === 'sync' || kind === 'push') && line.version) {
          pushed.push(line);
          backups.push(mergeLines(backups.at(-1), line));
          phone.line = kind === 'sync' ? backups.at(-1) : line;
        }
      });
      const latest = backups.at(-1);
      for (const version of [...pushed, ...backups]) {
        expect(countsOf(mergeLines(latest, version))).toEqual(countsOf(latest));
        expect(countsOf(mergeLines(version, latest))).toEqual(countsOf(latest));
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
