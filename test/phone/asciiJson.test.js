import vm from 'node:vm';
import * as fc from 'fast-check';
import asciiModuleFor from '../../plugins/metro/asciiModuleFor';
import { bank } from '../../src/content/bank';

function expectAsciiAndUnchanged(value) {
  const json = JSON.stringify(value);
  const code = asciiModuleFor(json);
  const loaded = {};
  vm.runInNewContext(code, { module: loaded });
  expect(code).not.toMatch(/[^ -~]/);
  expect(JSON.stringify(loaded.exports)).toBe(json);
}

test('the bank is bundled as ASCII and loads unchanged', () => {
  expectAsciiAndUnchanged(bank.questions);
});

test('so does any text, as a key or a value', () => {
  const tricky = fc.constantFrom('%', '%22', '\\', '"', '\n', '“', '’', 'é', '𝄞', 'u');
  const text = fc.oneof(fc.string({ unit: tricky }), fc.string({ unit: 'binary' }));
  fc.assert(fc.property(text, text, (key, value) => expectAsciiAndUnchanged({ [key]: [value] })));
});
