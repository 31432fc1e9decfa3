import * as fc from 'fast-check';
import { isolatePhoneNumbers, joinParts, spellOutNumbers } from './text';
import { formatPhoneNumber } from '@/domain/phoneNumber';

const PROPERTY_OPTIONS = { seed: 988 };

const phoneNumberArbitrary = fc.stringMatching(/^\+1[2-9]\d{2}[2-9]\d{6}$/).map(formatPhoneNumber);
const textArbitrary = fc
  .array(fc.oneof(fc.string(), fc.stringMatching(/^\d{1,7}$/), phoneNumberArbitrary))
  .map((parts) => parts.join(' '));

function getDigits(text) {
  return text.replace(/\D/g, '');
}

describe('spellOutNumbers', () => {
  it.each([
    ['Call 988', 'Call 9 8 8'],
    ['请拨打911。', '请拨打9 1 1。'],
    ['Text HOME to 741741', 'Text HOME to 7 4 1 7 4 1'],
    ['(808) 555-0100', '8 0 8, 5 5 5, 0 1 0 0'],
    ['1-800-555-0100', '1, 8 0 0, 5 5 5, 0 1 0 0'],
  ])('spells out %s', (text, expected) => {
    expect(spellOutNumbers(text)).toBe(expected);
  });

  it.each(['Jan 11, 2027', 'Open 24/7', '240 languages', '1988 Main St'])('leaves %s unchanged', (text) => {
    expect(spellOutNumbers(text)).toBe(text);
  });

  it('separates every digit of a formatted phone number', () => {
    const property = fc.property(phoneNumberArbitrary, (phoneNumber) => {
      expect(spellOutNumbers(`Call ${phoneNumber}.`)).not.toMatch(/\d\d/);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the digits of any text in order', () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(getDigits(spellOutNumbers(text))).toBe(getDigits(text));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('isolatePhoneNumbers', () => {
  it('wraps a formatted phone number as one unit', () => {
    const property = fc.property(phoneNumberArbitrary, (phoneNumber) => {
      expect(isolatePhoneNumbers(`اتصل ${phoneNumber} الآن`)).toBe(`اتصل \u2066${phoneNumber}\u2069 الآن`);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('adds nothing but isolates', () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(isolatePhoneNumbers(text).replace(/[\u2066\u2069]/g, '')).toBe(text);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('joinParts', () => {
  it('skips empty parts', () => {
    expect(joinParts(['a', null, '', false, 'b'])).toBe('a · b');
  });
});
