import { formatPhoneNumber } from './phoneNumber';

describe('formatPhoneNumber', () => {
  it('formats a geographic number with its area code in parentheses', () => {
    expect(formatPhoneNumber('+18085550100')).toBe('(808) 555-0100');
  });

  it('formats a toll-free number with the leading 1', () => {
    expect(formatPhoneNumber('+18005550100')).toBe('1-800-555-0100');
  });

  it.each(['988', '911', '838255'])('leaves short code %s unchanged', (shortCode) => {
    expect(formatPhoneNumber(shortCode)).toBe(shortCode);
  });
});
