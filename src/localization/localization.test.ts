import { i18next } from '.';

describe('localization', () => {
  const { PluralRules } = Intl;
  afterEach(() => {
    Intl.PluralRules = PluralRules;
  });

  it('selects English plural forms without Intl.PluralRules, as on Hermes', () => {
    Intl.PluralRules = undefined;
    const options = {
      defaultValue_one: '{{count}} visit',
      defaultValue_other: '{{count}} visits',
    };

    const labels = [0, 1, 2].map((count) => i18next.t('visitCount', { ...options, count }));

    expect(labels).toEqual(['0 visits', '1 visit', '2 visits']);
  });
});
