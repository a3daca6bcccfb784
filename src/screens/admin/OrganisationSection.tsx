import ListChecks from 'lucide-react-native/icons/list-checks';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '../../components';
import { useSession } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { formatMetres, formatTimezone } from '../../utils';
import { CheckInRadiusSheet } from './CheckInRadiusSheet';

export function OrganisationSection() {
  const { t } = useTranslation(['admin', 'accessLog']);
  const navigation = useAppNavigation();
  const { skills, checkInRadiusM, timezone } = useSession().organisation;
  const [isEditingRadius, setIsEditingRadius] = useState(false);

  return (
    <Section title={t('organisation.title')} detail={formatTimezone(timezone)}>
      <ListGroup>
        <ListRow
          icon={ListChecks}
          title={t('skillList.title')}
          subtitle={t('organisation.skillCount', { count: skills.length })}
          onPress={() => navigation.navigate('SkillList')}
        />
        <ListRow
          icon={LocateFixed}
          title={t('checkInRadius.title')}
          subtitle={t('checkInRadius.summary', { radius: formatMetres(checkInRadiusM) })}
          onPress={() => setIsEditingRadius(true)}
        />
        <ListRow
          icon={ScrollText}
          title={t('accessLog:title')}
          subtitle={t('accessLog:summary')}
          onPress={() => navigation.navigate('AccessLog')}
        />
      </ListGroup>
      {isEditingRadius && <CheckInRadiusSheet onClose={() => setIsEditingRadius(false)} />}
    </Section>
  );
}
