import DoorClosed from 'lucide-react-native/icons/door-closed';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '../../../api';
import { Button, ButtonRow, DetailRow, openLink } from '../../../components';
import { buildDirectionsUrl, buildPhoneUrl } from '../../../utils';

type PatientContactProps = {
  visit: Visit;
  /** Further rows, shown above the buttons. */
  children?: ReactNode;
};

export function PatientContact({ visit, children }: PatientContactProps) {
  const { t } = useTranslation('provider');
  return (
    <>
      <DetailRow icon={MapPin} text={visit.address} />
      {!!visit.addressUnit && <DetailRow icon={DoorClosed} text={visit.addressUnit} />}
      {!!visit.accessNotes && <DetailRow icon={KeyRound} text={visit.accessNotes} />}
      {children}
      <ButtonRow>
        <Button
          label={t('visits.directions')}
          variant="secondary"
          size="compact"
          icon={Navigation}
          onPress={() => openLink(buildDirectionsUrl(visit.address))}
        />
        <Button
          label={t('visits.callPatient')}
          variant="secondary"
          size="compact"
          icon={Phone}
          onPress={() => openLink(buildPhoneUrl(visit.patientPhone))}
        />
      </ButtonRow>
    </>
  );
}
