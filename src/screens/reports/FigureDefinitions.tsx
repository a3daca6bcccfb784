import { useTranslation } from 'react-i18next';

import type { Report } from '../../api';
import { Card, Section, ThemedText } from '../../components';
import { useSession } from '../../hooks';

type FigureDefinitionsProps = { report: Report };

export function FigureDefinitions({ report }: FigureDefinitionsProps) {
  const { t } = useTranslation('reports');
  const { isAdmin } = useSession().user;
  const { filledCount, unfilledCount, fillRate, medianAcceptMinutes } = report;
  const figures = [
    { name: 'onTime', detail: '' },
    {
      name: 'filled',
      detail:
        fillRate === null ? t('filled.empty') : t('filled.counts', { filledCount, unfilledCount }),
    },
    { name: 'acceptTime', detail: medianAcceptMinutes === null ? t('acceptTime.empty') : '' },
    { name: 'missed', detail: '' },
  ] as const;

  return (
    <Section title={t('definitions')} detail={t(isAdmin ? 'scope.everyone' : 'scope.own')}>
      <Card>
        {figures.map(({ name, detail }) => (
          <ThemedText key={name} variant="secondary" color="textMuted">
            <ThemedText variant="secondaryStrong">{t(`${name}.label`)}: </ThemedText>
            {t(`${name}.definition`)} {detail}
          </ThemedText>
        ))}
      </Card>
    </Section>
  );
}
