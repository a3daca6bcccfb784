import { FlashList } from '@shopify/flash-list';
import MailCheck from 'lucide-react-native/icons/mail-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BulkInviteResult } from '../../api';
import {
  Button,
  ButtonRow,
  ListGroupItem,
  Notice,
  Screen,
  ScreenHeader,
  useContentPadding,
} from '../../components';
import { useAppNavigation } from '../../navigation';
import { spacing } from '../../theme';
import { ConnectionBanner } from '../common';
import { InviteResultRow } from './InviteResultRow';
import { useInviteActions } from './useInviteActions';

type InviteResultsProps = {
  results: BulkInviteResult[];
  /** Receives the invalid addresses, for the admin to correct. */
  onInviteMore: (emails: string[]) => void;
};

export function InviteResults({ results, onInviteMore }: InviteResultsProps) {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const padding = useContentPadding({ hasFooter: true });
  const [revokedIds, setRevokedIds] = useState<string[]>([]);
  const { selectInvite, inviteSheets } = useInviteActions((inviteId) =>
    setRevokedIds((ids) => [...ids, inviteId]),
  );
  const sent = results.filter(({ status }) => status === 'invited');
  const skipped = results.filter(({ status }) => status !== 'invited');
  const invalidEmails = results
    .filter(({ status }) => status === 'invalid')
    .map(({ email }) => email);

  const summary = (
    <View style={styles.summary}>
      {sent.length > 0 && (
        <Notice
          tone="success"
          icon={MailCheck}
          title={t('invitePeople.sent', { count: sent.length })}
          message={t('invitePeople.sentHelp')}
        />
      )}
      {skipped.length > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('invitePeople.skipped', { count: skipped.length })}
        />
      )}
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('invitePeople.title')} onBack={() => navigation.goBack()} />}
      banner={<ConnectionBanner />}
      footer={
        <ButtonRow>
          <Button
            label={t(invalidEmails.length > 0 ? 'invitePeople.correct' : 'invitePeople.more')}
            variant="secondary"
            onPress={() => onInviteMore(invalidEmails)}
          />
          <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
        </ButtonRow>
      }
    >
      <FlashList
        data={[...skipped, ...sent]}
        keyExtractor={({ email }) => email}
        ListHeaderComponent={summary}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === results.length - 1}>
            <InviteResultRow
              result={item}
              isRevoked={revokedIds.some((id) => id === item.inviteId)}
              onSelect={selectInvite}
            />
          </ListGroupItem>
        )}
        contentContainerStyle={padding}
      />
      {inviteSheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginBottom: spacing.cardPadding },
});
