import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createMatchingProvider,
  createRequestDetail,
} from '../../../../dev/InMemoryApi/fixtures/manager';
import { pressButton } from '../../../../dev/jest/interactions';
import { renderDetail } from '../../../../dev/jest/requestDetail';

describe('Request Detail candidates', () => {
  function renderCandidates(matchingProviders, unmatchedProviders = []) {
    return renderDetail(createRequestDetail(), {
      candidates: { matchingProviders, unmatchedProviders },
    });
  }

  it('marks a provider as asked', async () => {
    await renderCandidates([createMatchingProvider()]);

    await pressButton('Ask Priya Nair');

    expect(await screen.findByText('Asked')).toBeOnTheScreen();
  });

  it('calls a candidate', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderCandidates([createMatchingProvider({ phone: '+12025550188' })]);

    await pressButton('Call Priya Nair');

    expect(openUrl).toHaveBeenCalledWith('tel:+12025550188');
  });

  it('marks a provider who has visited the patient', async () => {
    await renderCandidates([createMatchingProvider({ hasVisitedPatient: true })]);

    expect(await screen.findByText('Has visited this patient')).toBeOnTheScreen();
  });

  it('names the criterion that excludes a provider', async () => {
    await renderCandidates([], [{ ...createMatchingProvider(), failedCriterion: 'time_off' }]);

    expect(await screen.findByText('Has time off that day')).toBeOnTheScreen();
  });

  it('reveals the providers after the nearest three', async () => {
    await renderCandidates(['1', '2', '3', '4'].map((id) => createMatchingProvider({ id })));

    await pressButton('Show 1 more');

    expect(screen.getAllByTestId(/^candidate-/)).toHaveLength(4);
  });
});
