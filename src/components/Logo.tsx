import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { colors } from '../theme';

type LogoProps = { size?: number };

export function Logo({ size = 64 }: LogoProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('appName')} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={19} fill={colors.primary} />
        <G
          fill="none"
          stroke={colors.textInverse}
          strokeWidth={2.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M18.5 29a3 3 0 0 1 1.1-2.3l10.5-9a3 3 0 0 1 3.8 0l10.5 9a3 3 0 0 1 1.1 2.3v13.5a3 3 0 0 1-3 3h-21a3 3 0 0 1-3-3z" />
          <Path d="M32 39.5l-5-5.1a3.4 3.4 0 1 1 5-4.5a3.4 3.4 0 1 1 5 4.5z" />
        </G>
      </Svg>
    </View>
  );
}
