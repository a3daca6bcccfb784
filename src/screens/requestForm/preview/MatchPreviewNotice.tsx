import UserCheck from 'lucide-react-native/icons/user-check';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { type MatchPreviewInput, usePreviewMatchesQuery } from '../../../api';
import { Notice } from '../../../components';
import { useIsOnline } from '../../../hooks';
import { CHROME_MAX_FONT_SCALE, opacities } from '../../../theme';
import { describeExclusions } from './describeExclusions';
import { SuggestedStarts } from './SuggestedStarts';

type MatchPreviewNoticeProps = {
  input: MatchPreviewInput;
  /** True when `input` describes the first visit of a series. */
  isSeries?: boolean;
};

/** Advice only: it is hidden offline and while the keyboard needs the space. */
export function MatchPreviewNotice({ input, isSeries = false }: MatchPreviewNoticeProps) {
  const { t } = useTranslation('requestForm');
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isHidden = !isOnline || isKeyboardVisible;
  const { data, currentData, isError } = usePreviewMatchesQuery(
    { matchPreviewInput: input },
    { skip: isHidden, refetchOnMountOrArgChange: true },
  );
  const subject = isSeries ? 'series' : 'visit';

  if (isHidden) {
    return null;
  }
  if (isError) {
    return <Notice icon={UserSearch} message={t('match.failed')} />;
  }
  if (data === undefined) {
    return <Notice icon={UserSearch} message={t('match.loading')} />;
  }
  // The previous result stays, dimmed, until the next arrives, so that the footer keeps its height.
  const isOutdated = currentData === undefined;
  return (
    <View aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      {data.matchCount > 0 ? (
        <Notice
          tone="success"
          icon={UserCheck}
          title={t(`match.${subject}.count`, { count: data.matchCount })}
        />
      ) : (
        <Notice
          tone="warning"
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          icon={UserSearch}
          title={t(`match.${subject}.none`)}
          message={describeExclusions(data.exclusionCounts, input.providerType)}
        >
          <SuggestedStarts
            starts={data.suggestedStarts}
            requestedStart={input.windowStart}
            isSeries={isSeries}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: opacities.disabled, pointerEvents: 'none' },
});
