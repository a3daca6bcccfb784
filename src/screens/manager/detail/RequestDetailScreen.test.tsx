import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { InMemoryApi } from '../../../../dev/InMemoryApi';
import {
  createAssignedRequestDetail,
  createRequestDetail,
} from '../../../../dev/InMemoryApi/fixtures/manager';
import { pressButton } from '../../../../dev/jest/interactions';
import { renderScreen, setOnline } from '../../../../dev/jest/render';
import { renderDetail } from '../../../../dev/jest/requestDetail';

describe('Request Detail', () => {
  it('shows every field of the request', async () => {
    await renderDetail(createRequestDetail({ addressUnit: 'Apt 4', notes: 'Left heel' }));

    expect(screen.getByTestId('patient-card')).toHaveTextContent(
      /Nurse · Wound care · Routine.*Today, 10:00 – 11:00 AM · 45 min.*1418 Newton St.*Apt 4.*\(202\) 555-0142.*Side door.*Left heel/,
    );
  });

  it('says when the address is approximate', async () => {
    await renderDetail(createRequestDetail({ geocodePrecision: 'postcode' }));

    expect(screen.getByText(/^Approximate location/)).toBeOnTheScreen();
  });

  it('calls the provider, offline too', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await setOnline(await renderDetail(createAssignedRequestDetail()), false);

    await pressButton('Call provider');

    expect(openUrl).toHaveBeenCalledWith('tel:+12025550177');
  });

  it('disables cancelling offline', async () => {
    await setOnline(await renderDetail(createRequestDetail()), false);

    expect(screen.getByRole('button', { name: 'Cancel request' })).toBeDisabled();
  });

  it('lists the record requests of a completed visit', async () => {
    const api = new InMemoryApi();
    api.managerData.requests.push(createAssignedRequestDetail({ status: 'completed' }));
    const record = {
      id: 'record-1',
      recordTypes: ['vitals'],
      dueDate: '2027-01-08',
      status: 'pending',
      isOverdue: true,
    };
    api.on('GET /records', ({ query }) => ({
      items: query.visitRequestId === 'request-1042' ? [record] : [],
      nextCursor: null,
    }));

    await renderScreen('RequestDetail', { requestId: 'request-1042' }, { api });

    expect(await screen.findByRole('button', { name: /Vitals/ })).toHaveTextContent(
      /3 days.*Overdue/,
    );
  });

  it('explains a request that the user may not see', async () => {
    await renderScreen('RequestDetail', { requestId: 'transferred-request' });

    expect(await screen.findByText('This request isn’t on your Monitor')).toBeOnTheScreen();
  });
});
