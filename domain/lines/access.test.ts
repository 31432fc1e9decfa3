import { createLifeline, createLine } from './__fixtures__/bundle';
import { getLineAccess, getPrimaryChannel } from './access';

describe('getLineAccess', () => {
  it('applies the Spanish menu key, keyword and chat URL for locale es', () => {
    expect(getLineAccess(createLifeline(), 'es')).toEqual({
      phone: '988',
      phoneMenuKey: '2',
      sms: '988',
      smsKeyword: 'AYUDA',
      chatUrl: 'https://chat.988lifeline.org/?lang=es',
    });
  });

  it.each(['en', 'ko'])('ignores the Spanish options for locale %s', (locale) => {
    expect(getLineAccess(createLifeline(), locale)).toEqual({
      phone: '988',
      phoneMenuKey: null,
      sms: '988',
      smsKeyword: null,
      chatUrl: 'https://chat.988lifeline.org/',
    });
  });

  it('keeps the default value of an option that has no Spanish value', () => {
    const spanishAccess = { phoneMenuKey: '2', smsKeyword: null, chatUrl: null };
    const line = createLine({ sms: '55501', smsKeyword: 'START', spanishAccess });

    expect(getLineAccess(line, 'es').smsKeyword).toBe('START');
  });
});

describe('getPrimaryChannel', () => {
  it.each([
    ['call', {}],
    ['text', { phone: null }],
    ['chat', { phone: null, sms: null }],
  ])('returns %s when it is the first available channel', (expectedChannel, overrides) => {
    expect(getPrimaryChannel(createLifeline(overrides))).toBe(expectedChannel);
  });
});
