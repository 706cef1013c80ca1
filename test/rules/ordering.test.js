import * as fc from 'fast-check';
import { seededRandom } from '../../dev/seededRandom';
import { shuffled, withRow } from '../../src/domain/ordering';
import { range } from './samples';

test('a shuffle can give every order, and nothing else', () => {
  const random = seededRandom(1);
  const orders = range(100).map(() => shuffled([...'abc'], random).join(''));
  expect(new Set(orders)).toEqual(new Set(['abc', 'acb', 'bac', 'bca', 'cab', 'cba']));
});

test('rows saved in any order end up sorted, with the latest for each key', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ key: fc.nat(6), value: fc.nat() })), (saves) => {
      const latest = range(7).flatMap((key) => saves.findLast((row) => row.key === key) ?? []);
      expect(saves.reduce((rows, row) => withRow(rows, row, 'key'), [])).toEqual(latest);
    }),
  );
});
